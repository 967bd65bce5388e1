import type { Queue } from '../labels';
import type { ListingField } from '../listing-states';
import type { Timestamp } from '../time';
import type { SellerApplication } from './accounts';
import type { StoredFile } from './common';
import type { Listing, ListingContent, SellerSummary } from './listings';
import type { Order, PackingGuide, TrackingEvent } from './orders';

export interface ListingFlag {
    kind: 'reused_photo' | 'contact_details';
    detail: string;
}

export interface QueueItem {
    id: string;
    queue: Queue;
    version: number;
    title: string;
    subtitle: string;
    photo_url: string | null;
    waiting_since: Timestamp;
    /** Checks: the end of the time to ship. Disputes: the escrow deadline. */
    due_at: Timestamp | null;
    /** Checks and disputes. */
    order_id?: string;
    /** Disputes. */
    escalated?: boolean;
    overdue?: boolean;
    /** Listings. */
    flags?: ListingFlag[];
    /** Listings: it stays on sale while its edited text is looked at. */
    second_look?: boolean;
}

export interface QueueCounts {
    queues: Record<Queue, { count: number; oldest: Timestamp | null }>;
    server_time: Timestamp;
}

export interface DecisionInput {
    version: number;
    reason?: string | null;
}

export interface Decision {
    id: string;
    queue: Queue | 'sellers';
    /** The application, listing, check, dispute or seller. */
    subject_id: string;
    subject_title: string;
    verdict: 'approve' | 'reject' | 'take_down' | 'revoke';
    reason: string | null;
    reviewer_id: string;
    reviewer_name: string;
    created_at: Timestamp;
}

export interface SellerHistory extends SellerSummary {
    email: string | null;
    member_since: Timestamp;
    approved_listings: number;
    rejected_listings: number;
    disputes_lost: number;
    /** The latest five about this person. */
    recent_decisions: Decision[];
}

interface ReviewCaseBase {
    id: string;
    version: number;
    /** False once it has been decided or withdrawn. */
    open: boolean;
    seller: SellerHistory;
}

export interface ApplicationCase extends ReviewCaseBase {
    queue: 'applications';
    application: SellerApplication;
}

export interface ListingCase extends ReviewCaseBase {
    queue: 'listings';
    listing: Listing;
    flags: ListingFlag[];
    second_look: boolean;
    /** The content as last approved, and the fields that differ from it. Null for a first review. */
    approved: { content: ListingContent; photos: StoredFile[]; changed: ListingField[] } | null;
}

export interface CheckCase extends ReviewCaseBase {
    queue: 'checks';
    order: Order;
    guide: PackingGuide;
    /** Set when the packed box would cost more than the buyer was quoted, or the carrier would refuse it. */
    shipping_warning: string | null;
}

export interface DisputeCase extends ReviewCaseBase {
    queue: 'disputes';
    order: Order;
    tracking: TrackingEvent[];
}

/** Everything that a decision needs. */
export type ReviewCase = ApplicationCase | ListingCase | CheckCase | DisputeCase;
