import type { Unsubscribe } from '../Services';

/** The subscribers of one event. */
export class ListenerSet<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly emit = (value: Value): void => {
    [...this.listeners].forEach((listener) => listener(value));
  };
}
