import { signedIn } from '../middleware/guards';
import { countUnread, listNotifications, markReadThrough } from '../services/notifications';
import { upcomingReminders } from '../services/orders';
import { pageQuery } from './fields';
import { route } from './route';

export const notificationRoutes = [
    route(
        'GET /notifications',
        signedIn,
        { summary: 'Your inbox, newest first', query: pageQuery },
        ({ ctx, actor, query }) => listNotifications(ctx, actor.id, query)
    ),
    route(
        'GET /notifications/summary',
        signedIn,
        { summary: 'The unread count (up to 100) and coming reminders' },
        async ({ ctx, actor }) => ({
            unread: await countUnread(ctx, actor.id),
            upcoming: await upcomingReminders(ctx, actor.id),
            server_time: ctx.clock.now()
        })
    ),
    route(
        'POST /notifications/:id/read',
        signedIn,
        { summary: 'Mark this one and all older ones as read' },
        ({ ctx, actor, params }) => markReadThrough(ctx, actor.id, params.id)
    )
];
