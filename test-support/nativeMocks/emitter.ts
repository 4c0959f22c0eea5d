export function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    listeners,
    addListener: (listener: (event: Event) => void) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    emit: (event: Event) => [...listeners].forEach((listener) => listener(event)),
  };
}
