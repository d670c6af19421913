export async function fetchBytes(url: string, signal?: AbortSignal): Promise<Uint8Array> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
