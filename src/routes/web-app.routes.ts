import express, { Router } from 'express';
import { relative, sep } from 'node:path';

const SERVER_PATHS = /^\/(api|files|labels|gateway|_expo|assets)\//;

/** Serves the app's web build. Any other page is a route inside the app. */
export const webAppRouter = (root: string): Router =>
    Router()
        .use(
            express.static(root, {
                // The names in these folders hold a hash of the content.
                setHeaders(response, path) {
                    const hashed = ['_expo', 'assets'].some((folder) => relative(root, path).startsWith(folder + sep));
                    response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
                }
            })
        )
        .get('/{*page}', (request, response, next) => {
            if (SERVER_PATHS.test(request.path)) return next();
            response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
        });
