/** A list of listeners. `subscribe` returns the function that ends the subscription. */
export function createSignal<Message = void>() {
    const listeners = new Set<(message: Message) => void>();
    return {
        subscribe(listener: (message: Message) => void) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        emit: (message: Message) => listeners.forEach((listener) => listener(message))
    };
}
