import type { InboxSummary, Notification } from '@vintage-parts/contract';
import { AppState } from 'react-native';
import { createSignal } from '../../utils/signal';
import { accountStore } from '../accountStore';
import { ApiError } from '../ApiError';
import { inbox } from '../inbox';
import type { Message, Notifier } from './Notifier';
import { tray } from './tray';

const POLL_MS = 20_000;
const MAX_SHOWN_AT_ONCE = 3;
/** iOS keeps 64 scheduled notifications. */
const MAX_SCHEDULED = 60;

interface Delivered {
    /** The unread notifications that this device already knows of. */
    known: string[];
    reminders: { message: Message; at: number }[];
}

const messages = createSignal<Message>();

/** The server's clock may differ from the device's, so a reminder is placed by the time that is left. */
const remindersOf = ({ upcoming, server_time }: InboxSummary): Delivered['reminders'] =>
    upcoming
        .map(({ at, ...text }) => ({
            message: { ...text, kind: 'escrow_deadline' as const, listing_id: null },
            at: Date.now() + Date.parse(at) - Date.parse(server_time)
        }))
        .filter(({ at }) => at > Date.now())
        .sort((a, b) => a.at - b.at)
        .slice(0, MAX_SCHEDULED);

async function deliver(unread: Notification[], summary: InboxSummary) {
    const last = accountStore.get<Delivered>('delivered');
    const reminders = remindersOf(summary);
    void accountStore.set('unread', summary.unread);
    void accountStore.set('delivered', { known: unread.map(({ id }) => id), reminders });

    // What was waiting before this device signed in is for the bell alone.
    const fresh = last ? unread.filter(({ id }) => !last.known.includes(id)).reverse() : [];
    const alreadyRang = ({ order_id, title }: Message) =>
        last?.reminders.some(
            ({ message, at }) => at <= Date.now() && message.order_id === order_id && message.title === title
        );
    fresh.forEach(messages.emit);
    for (const message of fresh.filter((item) => !alreadyRang(item)).slice(-MAX_SHOWN_AT_ONCE))
        await tray.show(message);
    return reminders;
}

/** Polls the inbox while the app is open, and schedules deadline reminders for when it is not. */
export const localNotifier: Notifier = {
    onMessage: messages.subscribe,

    register() {
        let active = true;
        let polling = false;
        let scheduled: string | undefined;

        async function check() {
            const summary = await inbox.summary();
            const unread = summary.unread ? (await inbox.list()).items.filter(({ read }) => !read) : [];
            if (!active) return;
            const reminders = await deliver(unread, summary);
            const plan = JSON.stringify(reminders.map(({ message, at }) => [message, Math.round(at / 60_000)]));
            if (active && plan !== scheduled) await tray.schedule(reminders);
            scheduled = plan;
        }

        function poll() {
            if (polling || AppState.currentState === 'background') return;
            polling = true;
            check()
                .catch((error: unknown) => error instanceof ApiError || console.warn(error))
                .finally(() => (polling = false));
        }

        poll();
        const timer = setInterval(poll, POLL_MS);
        const foreground = AppState.addEventListener('change', (state) => state === 'active' && poll());
        return () => {
            active = false;
            clearInterval(timer);
            foreground.remove();
            // Reminders are for a closed app, so only signing out takes them back.
            if (!accountStore.get('user')) void tray.schedule([]);
        };
    }
};
