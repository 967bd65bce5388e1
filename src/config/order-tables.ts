import type * as Api from '@vintage-parts/contract';
import type { Timestamp } from '@vintage-parts/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, Keyed } from './column-types';

interface Terms extends Api.Amounts {
    listing_id: string;
    buyer_id: string;
    carrier: string;
    transit_days: number;
}

interface Quotes extends Terms {
    id: Generated<string>;
    address_id: string;
    address: Json<Api.PostalAddress>;
    expires_at: Timestamp;
}

interface Orders extends Keyed, Terms {
    quote_id: string;
    listing: Json<Api.CompleteContent>;
    seller_id: string;
    address_id: string | null;
    address: Json<Api.PostalAddress | null>;
    ships_from: string;
    status: Generated<Api.OrderStatus>;
    escrow: Generated<Api.EscrowState>;
    /** True while a charge is unresolved and this order holds a reservation of the stock. */
    reserving: Generated<boolean>;
    tracking_number: string | null;
    pickup_date: string | null;
    payment_ref: string | null;
    rated: Generated<boolean>;
    created_at: Timestamp;
    paid_at: Timestamp | null;
    escrow_deadline: Timestamp | null;
    collected_at: Timestamp | null;
    delivered_at: Timestamp | null;
    escalated_at: Timestamp | null;
    /** Reminders up to this time have been sent. */
    reminded_at: Timestamp | null;
    /** When the next timer or reminder is due. The sweep reads only orders that are due. */
    timer_at: Timestamp | null;
    /** When to ask the forwarder for news. */
    poll_at: Timestamp | null;
}

interface OrderHistory {
    seq: GeneratedAlways<number>;
    order_id: string;
    step: Api.OrderStep;
    status: Api.OrderStatus;
    actor_id: string | null;
    at: Timestamp;
}

interface ShipmentChecks extends Keyed, Api.Parcel {
    order_id: string;
    photo_paths: string[];
    checklist: Json<Record<string, boolean>>;
    status: Generated<Api.ShipmentCheck['status']>;
    reason: string | null;
    reviewed_by: string | null;
    /** The end of the time to ship. Set only while the check is in the queue. */
    due_at: Timestamp | null;
    created_at: Timestamp;
}

interface Disputes extends Keyed {
    order_id: string;
    opened_by: string;
    reason: Api.DisputeReason;
    status: Generated<Api.Dispute['status']>;
    resolution_note: string | null;
    version: Generated<number>;
    /** The order's escrow deadline, which orders the queue. */
    due_at: Timestamp;
    created_at: Timestamp;
}

interface LedgerEntries {
    seq: GeneratedAlways<number>;
    order_id: string;
    kind: string;
    from_account: string;
    to_account: string;
    amount_cents: number;
    currency: string;
    created_at: Timestamp;
}

/** Its id is the idempotency key. */
interface GatewayInstructions extends Keyed {
    order_id: string;
    kind: 'charge' | 'refund' | 'payout';
    /** Who pays a charge, or receives a refund or payout. */
    user_id: string;
    amount_cents: number;
    currency: string;
    /** The payment token, the charge to refund, or the account to pay. */
    target: string | null;
    status: 'pending' | 'needs_payout_details' | 'needs_operator' | 'succeeded' | 'failed';
    attempts: Generated<number>;
    /** True while a process is working on it. `due_at` is then the end of that process's turn. */
    leased: Generated<boolean>;
    due_at: Timestamp | null;
    action_url: string | null;
    reference: string | null;
    failure: string | null;
    created_at: Timestamp;
}

export interface OrderTables {
    quotes: Quotes;
    orders: Orders;
    order_history: OrderHistory;
    shipment_checks: ShipmentChecks;
    tracking_events: Keyed & Omit<Api.TrackingEvent, 'id'>;
    disputes: Disputes;
    statements: Keyed & Omit<Api.Statement, 'id' | 'photos'> & { order_id: string };
    ratings: Keyed & Omit<Api.Rating, 'id'>;
    ledger_entries: LedgerEntries;
    gateway_instructions: GatewayInstructions;
}
