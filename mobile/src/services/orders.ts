import type {
    BodyOf,
    CheckInput,
    DisputeInput,
    OrderParty,
    RatingInput,
    StatementInput
} from '@vintage-parts/contract';
import { api } from './api';

export const checkout = {
    quotes: (body: BodyOf<'POST /quotes'>) => api('POST /quotes', { body }),
    placeOrder: (quote_id: string) => api('POST /orders', { body: { quote_id } }),
    pay: (id: string, payment_token: string) => api('POST /orders/:id/pay', { params: { id }, body: { payment_token } })
};

export const orders = {
    list: (role: OrderParty, cursor?: string) => api('GET /orders', { query: { role, cursor } }),
    get: (id: string) => api('GET /orders/:id', { params: { id } }),
    cancel: (id: string) => api('POST /orders/:id/cancel', { params: { id } }),
    confirmReceipt: (id: string) => api('POST /orders/:id/confirm-receipt', { params: { id } }),
    openDispute: (id: string, body: DisputeInput) => api('POST /orders/:id/dispute', { params: { id }, body }),
    addStatement: (id: string, body: StatementInput) =>
        api('POST /orders/:id/dispute/statements', { params: { id }, body }),
    rate: (id: string, body: RatingInput) => api('POST /orders/:id/rating', { params: { id }, body })
};

export const shipping = {
    packingGuide: (id: string) => api('GET /orders/:id/packing-guide', { params: { id } }),
    submitCheck: (id: string, body: CheckInput) => api('POST /orders/:id/checks', { params: { id }, body }),
    bookPickup: (id: string, body: BodyOf<'POST /orders/:id/pickup'>) =>
        api('POST /orders/:id/pickup', { params: { id }, body }),
    enterTracking: (id: string, body: BodyOf<'POST /orders/:id/tracking'>) =>
        api('POST /orders/:id/tracking', { params: { id }, body }),
    tracking: (id: string) => api('GET /orders/:id/tracking', { params: { id } })
};
