import type { AppStore, RootState } from "@/shell/store";

export type Cleanup = () => void;

/** Like useEffect, outside React: runs `effect` now and whenever the selected value changes. */
export function observeStore<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  effect: (value: Value) => Cleanup | void,
): Cleanup {
  let value = selectValue(store.getState());
  let cleanup = effect(value);
  const unsubscribe = store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    cleanup?.();
    cleanup = effect(value);
  });
  return () => {
    unsubscribe();
    cleanup?.();
  };
}
