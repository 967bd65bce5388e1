import express, { Router } from 'express';
import { sep } from 'node:path';

const SERVER_PATHS = /^\/(api|files|labels|gateway|_expo|assets)\//;

/** Serves the app's web build. Any other page is a route inside the app. */
export const webAppRouter = (root: string): Router =>
    Router()
        .use(
            express.static(root, {
                // The names in these folders hold a hash of the content.
                setHeaders(response, path) {
                    const hashed = [`${sep}_expo${sep}`, `${sep}assets${sep}`].some((part) =>
                        path.slice(root.length).includes(part)
                    );
                    response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
                }
            })
        )
        .get('/{*page}', (request, response, next) => {
            if (SERVER_PATHS.test(request.path)) return next();
            response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
        });
