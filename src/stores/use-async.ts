import { useEffect, useState } from 'react';

export type AsyncState<Value> =
  { status: 'loading' } | { status: 'failed'; retry(): void } | { status: 'ready'; value: Value };

/**
 * Runs `load` whenever its identity changes, and keeps the last result until the next arrives.
 * `signal` aborts when the result is no longer needed.
 */
export function useAsync<Value>(load: (signal: AbortSignal) => Promise<Value>): AsyncState<Value> {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const retry = (): void => {
      setState({ status: 'loading' });
      setRetryCount(retryCount + 1);
    };
    load(signal).then(
      (value) => !signal.aborted && setState({ status: 'ready', value }),
      () => !signal.aborted && setState({ status: 'failed', retry }),
    );
    return () => controller.abort();
  }, [load, retryCount]);

  return state;
}
