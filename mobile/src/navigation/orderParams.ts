import type { OrderParty } from '@vintage-parts/contract';

export type OrdersTabParams = { role?: OrderParty } | undefined;

export type OrderParams = {
    Checkout: { listingId: string };
    Payment: { orderId: string };
    OrderDetail: { orderId: string };
    OpenDispute: { orderId: string };
    AddStatement: { orderId: string };
    ShipmentCheck: { orderId: string };
    BookPickup: { orderId: string };
    EnterTracking: { orderId: string };
};

export const ORDER_PATHS: Record<keyof OrderParams, string> = {
    Checkout: 'checkout/:listingId',
    Payment: 'orders/:orderId/pay',
    OrderDetail: 'orders/:orderId',
    OpenDispute: 'orders/:orderId/dispute',
    AddStatement: 'orders/:orderId/statement',
    ShipmentCheck: 'orders/:orderId/check',
    BookPickup: 'orders/:orderId/pickup',
    EnterTracking: 'orders/:orderId/tracking'
};
