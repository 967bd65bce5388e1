import { z } from 'zod';
import { signedIn } from '../middleware/guards';
import { deleteAccount } from '../services/account-deletion';
import {
    addAddress,
    changePassword,
    deleteAddress,
    editAddress,
    listAddresses,
    toUser,
    updateProfile
} from '../services/accounts';
import { code, line, optional, pageQuery, required } from './fields';
import { route } from './route';

const profile = z.object({ display_name: line, country: code }).partial();
const newPassword = z.object({ password: required(z.string()), current_password: z.string().optional() });
const addressEdit = z
    .object({
        name: line,
        line1: line,
        line2: optional(line),
        city: line,
        region: optional(line),
        postcode: optional(line.toUpperCase()),
        country: code,
        phone: optional(line)
    })
    .partial();
const address = addressEdit.extend({
    name: required(line),
    line1: required(line),
    city: required(line),
    country: required(code)
});

export const accountRoutes = [
    route(
        'GET /marketplace',
        signedIn,
        { summary: 'Currencies, ways to pay and the support address' },
        async ({ ctx }) => ({
            mode: ctx.settings.mode,
            support_email: ctx.settings.supportEmail,
            exchange_rates: ctx.exchangeRates,
            payment_methods: ctx.gateway.methods
        })
    ),
    route('GET /me', signedIn, { summary: 'Your account' }, async ({ actor }) => toUser(actor)),
    route('PATCH /me', signedIn, { summary: 'Change your name or country', body: profile }, ({ ctx, actor, body }) =>
        updateProfile(ctx, actor, body)
    ),
    route('DELETE /me', signedIn, { summary: 'Delete your account' }, ({ ctx, actor }) => deleteAccount(ctx, actor)),
    route(
        'PUT /me/password',
        signedIn,
        { summary: 'Set a password and end your other sessions', body: newPassword, limits: ['password'] },
        ({ ctx, actor, body }) => changePassword(ctx, actor, body)
    ),

    route('GET /addresses', signedIn, { summary: 'Your addresses', query: pageQuery }, ({ ctx, actor, query }) =>
        listAddresses(ctx, actor.id, query)
    ),
    route(
        'POST /addresses',
        signedIn,
        { summary: 'Add an address', body: address, status: 201 },
        ({ ctx, actor, body }) => addAddress(ctx, actor.id, body)
    ),
    route(
        'PATCH /addresses/:id',
        signedIn,
        { summary: 'Edit an address', body: addressEdit },
        ({ ctx, actor, params, body }) => editAddress(ctx, actor.id, params.id, body)
    ),
    route('DELETE /addresses/:id', signedIn, { summary: 'Delete an address' }, ({ ctx, actor, params }) =>
        deleteAddress(ctx, actor.id, params.id)
    )
];
