import * as Notifications from 'expo-notifications';
import type { Message, Tray } from './Notifier';

const CHANNEL = 'updates';

Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false
    })
});

/** Asks the first time there is something to say, when the reason is plain. */
async function isAllowed() {
    // Android asks for the permission only once a channel exists. Elsewhere this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Orders and saved searches',
        importance: Notifications.AndroidImportance.HIGH
    });
    const { granted, status } = await Notifications.getPermissionsAsync();
    return granted || (status === 'undetermined' && (await Notifications.requestPermissionsAsync()).granted);
}

const contentOf = (message: Message) => ({ title: message.title, body: message.body, data: message });

export const tray: Tray = {
    async show(message) {
        if (!(await isAllowed())) return;
        await Notifications.scheduleNotificationAsync({ content: contentOf(message), trigger: { channelId: CHANNEL } });
    },

    async schedule(reminders) {
        await Notifications.cancelAllScheduledNotificationsAsync();
        if (reminders.length === 0 || !(await isAllowed())) return;
        for (const { message, at } of reminders) {
            const trigger = {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: at,
                channelId: CHANNEL
            } as const;
            await Notifications.scheduleNotificationAsync({ content: contentOf(message), trigger });
        }
    },

    onOpen(handler) {
        const open = (response: Notifications.NotificationResponse | null) => {
            if (!response) return;
            Notifications.clearLastNotificationResponse();
            handler(response.notification.request.content.data as Message);
        };
        open(Notifications.getLastNotificationResponse());
        const subscription = Notifications.addNotificationResponseReceivedListener(open);
        return () => subscription.remove();
    }
};
