import { z } from 'zod';
import { anyone, signedIn } from '../middleware/guards';
import { redeemMagicLink, requestMagicLink, signIn, signOut, signUp } from '../services/accounts';
import { code, email, line, required } from './fields';
import { route } from './route';

const credentials = z.object({ email: required(email), password: required(z.string()) });
const newAccount = credentials.extend({ display_name: required(line), country: required(code) });

export const authRoutes = [
    route(
        'POST /auth/sign-up',
        anyone,
        { summary: 'Make an account', body: newAccount, status: 201, limits: ['auth_by_address'] },
        ({ ctx, body }) => signUp(ctx, body)
    ),
    route(
        'POST /auth/sign-in',
        anyone,
        {
            summary: 'Sign in with a password',
            body: credentials,
            limits: ['auth_by_address', 'sign_in', 'sign_in_by_email']
        },
        ({ ctx, body }) => signIn(ctx, body)
    ),
    route(
        'POST /auth/magic-link',
        anyone,
        {
            summary: 'Email a sign-in link to any address',
            body: credentials.pick({ email: true }),
            status: 202,
            limits: ['auth_by_address', 'magic_link']
        },
        ({ ctx, body }) => requestMagicLink(ctx, body.email)
    ),
    route(
        'POST /auth/magic-link/redeem',
        anyone,
        { summary: 'Sign in with the token from a link', body: z.object({ token: line }), limits: ['auth_by_address'] },
        ({ ctx, actor, body }) => redeemMagicLink(ctx, body.token, actor)
    ),
    route('POST /auth/sign-out', signedIn, { summary: 'End this session' }, ({ ctx, actor }) => signOut(ctx, actor))
];
