import type { ServerMode } from '@vintage-parts/contract';
import { AppState, Platform } from 'react-native';
import { createSignal } from '../utils/signal';
import { absoluteUrl } from './serverAddress';

const PROBE_EVERY_MS = 3000;
const PROBE_TIMEOUT_MS = 8000;

const changes = createSignal();
let online = true;

/** Whether the server can be reached. A failed request says no, and any reply from it says yes. */
export const connection = {
    isOnline: () => online,
    subscribe: changes.subscribe,
    report(reached: boolean) {
        if (online === reached) return;
        online = reached;
        changes.emit();
    }
};

/** Asks the server whether it is there, and in which mode. */
export async function probeServer(): Promise<ServerMode | undefined> {
    try {
        const reply = await fetch(absoluteUrl('/health'), { signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) });
        const { mode } = (await reply.json()) as { mode?: ServerMode };
        connection.report(true);
        return mode;
    } catch {
        connection.report(false);
        return undefined;
    }
}

/** Looks for the server while offline, and on each return to the foreground. Returns the function that stops it. */
export function watchConnection() {
    const probe = () => void probeServer();
    const timer = setInterval(() => online || probe(), PROBE_EVERY_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && probe());
    const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
    browserEvents.forEach((event) => window.addEventListener(event, probe));
    return () => {
        clearInterval(timer);
        foreground.remove();
        browserEvents.forEach((event) => window.removeEventListener(event, probe));
    };
}
