import type { Tray } from './Notifier';

// expo-notifications cannot show or schedule in a browser. There, the bell's count and email carry the news.
export const tray: Tray = {
    show: async () => undefined,
    schedule: async () => undefined,
    onOpen: () => () => undefined
};
