import type { Unsubscribe } from '../src/services/subscription';

export type ObservableState<State> = {
  get: () => State;
  update: (changes: Partial<State>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Calls `listener` with the new value whenever the field `key` changes. */
  watch: <Key extends keyof State>(key: Key, listener: (value: State[Key]) => void) => Unsubscribe;
  getListenerCount: () => number;
};

export function createObservableState<State>(initialState: State): ObservableState<State> {
  let state = initialState;
  const listeners = new Set<(previousState: State) => void>();

  function subscribe(listener: (previousState: State) => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    get: () => state,
    update: (changes) => {
      const previousState = state;
      state = { ...state, ...changes };
      [...listeners].forEach((listener) => listener(previousState));
    },
    subscribe,
    watch: (key, listener) =>
      subscribe((previousState) => {
        if (previousState[key] !== state[key]) listener(state[key]);
      }),
    getListenerCount: () => listeners.size,
  };
}
