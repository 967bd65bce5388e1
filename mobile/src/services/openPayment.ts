import type { OrderSummary } from '@vintage-parts/contract';
import { accountStore } from './accountStore';

type OpenPayment = Pick<OrderSummary, 'id' | 'listing_id'>;

const NAME = 'open payment';

/** The order that the buyer was paying for, kept across restarts until its outcome has been seen. */
export const openPayment = {
    subscribe: accountStore.subscribe,
    get: () => accountStore.get<OpenPayment>(NAME),
    /** Resolves once it is on disk. */
    remember: ({ id, listing_id }: OpenPayment) => accountStore.set(NAME, { id, listing_id }),
    forget(orderId: string) {
        if (openPayment.get()?.id === orderId) void accountStore.set(NAME, undefined);
    }
};
