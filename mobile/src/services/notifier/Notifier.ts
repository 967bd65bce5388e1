import type { Notification } from '@vintage-parts/contract';

export type Message = Pick<Notification, 'kind' | 'title' | 'body' | 'order_id' | 'listing_id'>;

/** How news reaches the device. A push service would be another implementation. */
export interface Notifier {
    /** Starts delivery for the signed-in account, and returns the function that ends it. */
    register(): () => void;
    /** Calls `handler` with each new message, and returns the function that unsubscribes. */
    onMessage(handler: (message: Message) => void): () => void;
}

/** The device's own notification tray. */
export interface Tray {
    show(message: Message): Promise<void>;
    /** Replaces everything that was scheduled. Times are by the device's clock. */
    schedule(reminders: { message: Message; at: number }[]): Promise<void>;
    /** Calls `handler` when a notification is tapped, also for the one that started the app. */
    onOpen(handler: (message: Message) => void): () => void;
}
