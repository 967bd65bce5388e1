import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Scheduler } from './jobs/scheduler';
import { errorHandler } from './middleware/error-handler';
import { requestLog } from './middleware/request-log';
import { API_ROUTES, apiRouter } from './routes/api';
import { docsRouter } from './routes/docs.routes';
import { fileRouter } from './routes/files.routes';
import { healthRouter } from './routes/health.routes';
import type { Route } from './routes/route';
import { webAppRouter } from './routes/web-app.routes';
import { webhookRouter } from './routes/webhooks.routes';
import { Refusal, type Context } from './services/kernel';

/** What the sandbox adds to the live service. */
export interface Additions {
    routes: Route[];
    pages: Router;
}

function securityHeaders(publicUrl: string) {
    const overTls = publicUrl.startsWith('https:');
    return helmet({
        strictTransportSecurity: overTls,
        // Photos are shown by a development build of the app on another port too.
        crossOriginResourcePolicy: { policy: 'cross-origin' },
        contentSecurityPolicy: {
            directives: {
                // A photo that was just picked or taken is a blob or data URL until it is uploaded.
                'img-src': ["'self'", 'data:', 'blob:'],
                'connect-src': ["'self'", 'data:', 'blob:'],
                'font-src': ["'self'", 'data:'],
                'style-src': ["'self'", "'unsafe-inline'"],
                'upgrade-insecure-requests': overTls ? [] : null
            }
        }
    });
}

export function createApp(ctx: Context, scheduler: Scheduler, additions?: Additions): Express {
    const { settings, log } = ctx;
    const routes = [...API_ROUTES, ...(additions?.routes ?? [])];
    const app = express().set('trust proxy', settings.trustedProxies).disable('etag');
    // Any origin may call, since a session is a header that only the app sends, never a cookie.
    app.use(
        requestLog(log),
        securityHeaders(settings.publicUrl),
        cors({ maxAge: 7200 }),
        compression({ threshold: '4kb' })
    );
    app.use('/api/v1', apiRouter(ctx, routes), webhookRouter(ctx));
    app.use(fileRouter(ctx), healthRouter(ctx, scheduler), docsRouter(routes));
    if (additions) app.use(additions.pages);
    app.use(webAppRouter(settings.webBuildDir));
    app.use(() => {
        throw new Refusal('not_found', 'There is nothing at this address.');
    });
    return app.use(errorHandler(log));
}
