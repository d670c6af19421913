/** Orders byte strings lexicographically, as `Array.prototype.sort` expects. */
export function compareBytes(left: Uint8Array, right: Uint8Array): number {
  const sharedLength = Math.min(left.length, right.length);
  let index = 0;
  while (index < sharedLength && left[index] === right[index]) index++;
  return (left[index] ?? -1) - (right[index] ?? -1);
}

export function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  return left.length === right.length && compareBytes(left, right) === 0;
}
