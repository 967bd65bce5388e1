import type {
    AddressInput,
    BodyOf,
    Credentials,
    PayoutInput,
    ProfileInput,
    SignUpInput
} from '@vintage-parts/contract';
import { LIMITS } from '@vintage-parts/contract';
import { api } from './api';

export const auth = {
    signUp: (body: SignUpInput) => api('POST /auth/sign-up', { body }),
    signIn: (body: Credentials) => api('POST /auth/sign-in', { body }),
    requestLink: (email: string) => api('POST /auth/magic-link', { body: { email } }),
    redeemLink: (token: string) => api('POST /auth/magic-link/redeem', { body: { token } }),
    signOut: () => api('POST /auth/sign-out')
};

export const account = {
    get: () => api('GET /me'),
    marketplace: () => api('GET /marketplace'),
    update: (body: ProfileInput) => api('PATCH /me', { body }),
    setPassword: (body: BodyOf<'PUT /me/password'>) => api('PUT /me/password', { body }),
    payout: () => api('GET /me/payout'),
    setPayout: (body: PayoutInput) => api('PUT /me/payout', { body }),
    ratings: (cursor?: string) => api('GET /me/ratings', { query: { cursor } }),
    remove: () => api('DELETE /me')
};

export const addresses = {
    list: () => api('GET /addresses', { query: { limit: LIMITS.addresses } }),
    add: (body: AddressInput) => api('POST /addresses', { body }),
    update: (id: string, body: AddressInput) => api('PATCH /addresses/:id', { params: { id }, body }),
    remove: (id: string) => api('DELETE /addresses/:id', { params: { id } })
};
