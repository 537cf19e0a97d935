import type { Unsubscribe } from "@candleday/platform";

type Emitter<Value> = {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
};

/** Buffers a value emitted before the first subscription, as the OS does for a cold start. */
export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];
  return {
    emit(value) {
      if (listeners.size === 0) bufferedValues.push(value);
      for (const listener of listeners) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      for (const value of bufferedValues.splice(0)) listener(value);
      return () => listeners.delete(listener);
    },
  };
}
