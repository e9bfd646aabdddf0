export interface Emitter<Message> {
  publish: (message: Message) => void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (message: Message) => void) => () => void;
}

export function createEmitter<Message>(): Emitter<Message> {
  const listeners = new Set<(message: Message) => void>();
  return {
    publish: (message) => [...listeners].forEach((listener) => listener(message)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
