import type { PaymentMethod, PayoutInput } from '@vintage-parts/contract';

export interface GatewayRequest {
    /** The idempotency key. A request with a key seen before must move no more money, and answer as it did then. */
    key: string;
    orderId: string;
    amountCents: number;
    currency: string;
}

export type GatewayOutcome =
    | { status: 'succeeded'; reference: string; amountCents: number; currency: string }
    /** Final: this key will never move money. */
    | { status: 'failed'; reason: string }
    /** Not decided yet. With `actionUrl`, the buyer must visit that page of the gateway. */
    | { status: 'pending'; actionUrl?: string };

/** A payment service. A method that throws or takes too long leaves the outcome unknown, and we look it up later. */
export interface PaymentGateway {
    /** What the payment sheet offers. */
    readonly methods: PaymentMethod[];
    charge(request: GatewayRequest & { token: string; returnUrl: string }): Promise<GatewayOutcome>;
    refund(request: GatewayRequest & { chargeReference: string }): Promise<GatewayOutcome>;
    payout(request: GatewayRequest & { accountReference: string }): Promise<GatewayOutcome>;
    /** The present outcome for a key, or null if no request with it has arrived. */
    lookUp(key: string): Promise<GatewayOutcome | null>;
    /** Keeps a seller's bank details, which we never store. */
    savePayoutAccount(account: PayoutInput & { userId: string }): Promise<{ reference: string } | { refused: string }>;
}

export const GATEWAY_METHODS = ['charge', 'refund', 'payout', 'lookUp', 'savePayoutAccount'] as const;
