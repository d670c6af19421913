import { useEffect, useState } from 'react';

export type AsyncState<Value> =
  { status: 'loading' } | { status: 'failed'; retry(): void } | { status: 'ready'; value: Value };

/** Runs `load` whenever its identity changes, and keeps the last result until the next arrives. */
export function useAsync<Value>(load: () => Promise<Value>): AsyncState<Value> {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const retry = (): void => {
      setState({ status: 'loading' });
      setRetryCount(retryCount + 1);
    };
    load().then(
      (value) => isCurrent && setState({ status: 'ready', value }),
      () => isCurrent && setState({ status: 'failed', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, retryCount]);

  return state;
}
