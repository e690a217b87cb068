import type { Store } from '@reduxjs/toolkit';

import type { RootState } from './RootState';

/** Calls `listener` with the selected value now and after each change. Returns the unsubscriber. */
export function observeStore<Value>(
  store: Pick<Store<RootState>, 'getState' | 'subscribe'>,
  selector: (state: RootState) => Value,
  listener: (value: Value) => void,
): () => void {
  let value = selector(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selector(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    listener(value);
  });
  listener(value);
  return unsubscribe;
}
