import type { OrderParty } from '@vintage-parts/contract';

export type OrdersTabParams = { role?: OrderParty } | undefined;

export type OrderParams = {
    Checkout: { listingId: string };
    Payment: { orderId: string };
    OrderDetail: { orderId: string };
    OpenDispute: { orderId: string };
    ShipmentCheck: { orderId: string };
    ShipOrder: { orderId: string };
};

export const ORDER_PATHS: Record<keyof OrderParams, string> = {
    Checkout: 'checkout/:listingId',
    Payment: 'orders/:orderId/pay',
    OrderDetail: 'orders/:orderId',
    OpenDispute: 'orders/:orderId/dispute',
    ShipmentCheck: 'orders/:orderId/check',
    ShipOrder: 'orders/:orderId/ship'
};
