import type { DisputeReason, OrderStatus, TrackingCode } from '../labels';
import type { Parcel } from '../measures';
import type { OrderFacts, OrderParty, OrderStep } from '../order-states';
import type { Timestamp } from '../time';
import type { PostalAddress } from './accounts';
import type { StoredFile } from './common';
import type { CompleteContent } from './listings';

export interface Amounts {
    qty: number;
    /** The price of one unit. */
    item_cents: number;
    shipping_cents: number;
    fee_cents: number;
    total_cents: number;
    currency: string;
}

export interface Quote extends Amounts {
    id: string;
    listing_id: string;
    carrier: string;
    transit_days: number;
    /** Import duty and taxes may be due, and are not included. */
    cross_border: boolean;
    expires_at: Timestamp;
}

export interface CheckInput extends Parcel {
    /** One for each photo of the packing guide, in its order. */
    photo_paths: string[];
    checklist: Record<string, boolean>;
}

export interface ShipmentCheck extends CheckInput {
    id: string;
    order_id: string;
    photos: (StoredFile & { label: string })[];
    status: 'submitted' | 'approved' | 'rejected';
    reason: string | null;
    reviewed_by: string | null;
    created_at: Timestamp;
}

export interface PackingGuide {
    photos: { key: string; label: string; hint: string }[];
    checklist: { key: string; label: string }[];
}

export interface StatementInput {
    details: string;
    photo_paths: string[];
}

export interface DisputeInput extends StatementInput {
    reason: DisputeReason;
}

export interface Statement extends StatementInput {
    id: string;
    /** `system` when the platform opened the dispute for the buyer. */
    author: OrderParty | 'system';
    photos: StoredFile[];
    created_at: Timestamp;
}

export interface Dispute extends DisputeInput {
    id: string;
    order_id: string;
    opened_by: string;
    /** Oldest first. The first one holds the dispute's own details and photos. */
    statements: Statement[];
    status: 'open' | 'resolved_buyer' | 'resolved_seller';
    resolution_note: string | null;
    escalated: boolean;
    /** Still open after the escrow deadline, so the money has gone back to the buyer. */
    overdue: boolean;
    version: number;
    created_at: Timestamp;
}

export interface TrackingEvent {
    id: string;
    order_id: string;
    code: TrackingCode;
    description: string;
    location: string | null;
    occurred_at: Timestamp;
}

export interface RatingInput {
    stars: number;
    comment?: string | null;
}

export interface Rating extends Required<RatingInput> {
    id: string;
    order_id: string;
    seller_id: string;
    created_at: Timestamp;
}

export interface TimelineEntry {
    step: OrderStep;
    /** The status after the step. */
    status: OrderStatus;
    label: string;
    at: Timestamp;
}

/** A refund to the buyer or a payout to the seller. */
export interface Transfer {
    kind: 'refund' | 'payout';
    amount_cents: number;
    state: 'pending' | 'sent' | 'needs_payout_details' | 'needs_operator';
}

/** The latest attempt to pay. Only its buyer sees it. */
export interface PaymentAttempt {
    state: 'confirming' | 'action_required' | 'declined' | 'succeeded';
    decline_reason: string | null;
}

export interface OrderSummary extends OrderFacts, Amounts {
    id: string;
    listing_id: string;
    buyer_id: string;
    seller_id: string;
    /** The signed-in user's part in the order. */
    role: OrderParty | 'reviewer';
    /** The listing as it was sold. */
    listing: CompleteContent & { photos: StoredFile[] };
    address_id: string | null;
    carrier: string;
    transit_days: number;
    tracking_number: string | null;
    /** YYYY-MM-DD, when a pickup was booked. */
    pickup_date: string | null;
    payment_ref: string | null;
    /** What this user may do now. */
    actions: OrderStep[];
    /** Whether the order is waiting for this user. Such orders come first in a list. */
    needs_action: boolean;
    server_time: Timestamp;
}

export interface Order extends OrderSummary {
    /** Null once the buyer's account is deleted. */
    address: PostalAddress | null;
    buyer_name: string;
    seller_name: string;
    /** True for a seller who has given no payout details. */
    needs_payout_details: boolean;
    payment: PaymentAttempt | null;
    /** The gateway's own page, while the buyer must visit it to finish paying. */
    action_url: string | null;
    transfers: Transfer[];
    /** The latest one. */
    check: ShipmentCheck | null;
    dispute: Dispute | null;
    rating: Rating | null;
    timeline: TimelineEntry[];
    /** The days (YYYY-MM-DD, UTC) on which a pickup can be booked now. */
    pickup_days: string[];
    /** A signed link to the printable address label, for the seller of an open order. */
    label_url: string | null;
}
