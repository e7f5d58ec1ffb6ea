import { createEmitter } from './emitter';

/** State that lives outside React. Components read it with `useSyncExternalStore`. */
export interface ReadonlyStore<State> {
  getState(): State;
  subscribe(listener: (state: State) => void): () => void;
}

export interface Store<State> extends ReadonlyStore<State> {
  /** Merges `changes` into the state. Listeners are notified only if a value differs. */
  updateState(changes: Partial<State>): void;
}

export function createStore<State extends object>(initialState: State): Store<State> {
  const emitter = createEmitter<State>();
  let state = initialState;
  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    updateState(changes) {
      const keys = Object.keys(changes) as (keyof State)[];
      if (keys.every((key) => changes[key] === state[key])) return;
      state = { ...state, ...changes };
      emitter.emit(state);
    },
  };
}
