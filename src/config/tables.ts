import type * as Api from '@vintage-parts/contract';
import type { Timestamp } from '@vintage-parts/contract';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';
import type { OrderTables } from './order-tables';
import type { SearchTables } from './search-tables';
import type { Json, Keyed } from './column-types';

interface Users {
    id: Generated<string>;
    /** Null once the account is deleted. */
    email: string | null;
    email_verified: Generated<boolean>;
    password_hash: string | null;
    display_name: string;
    country: string | null;
    seller_status: Generated<Api.SellerStatus>;
    is_seller: GeneratedAlways<boolean>;
    is_reviewer: Generated<boolean>;
    /** These two come from the approved application. */
    business_name: string | null;
    seller_country: string | null;
    payout_ref: string | null;
    payout_last4: string | null;
    rating_sum: Generated<number>;
    rating_count: Generated<number>;
    created_at: Timestamp;
    deleted_at: Timestamp | null;
}

interface MagicLinks {
    id: Generated<string>;
    email: string;
    /** The token is made when the mail is sent, so that it is never stored. */
    token_hash: string | null;
    mail_due_at: Timestamp | null;
    expires_at: Timestamp;
}

interface Uploads {
    path: string;
    owner_id: string;
    /** Null while the file is being removed. */
    purpose: Api.UploadPurpose | null;
    /** The same for listing photos that look the same. */
    fingerprint: string | null;
    /** Null once the file is attached to something. */
    discard_at: Timestamp | null;
}

interface Notifications extends Keyed, Omit<Api.Notification, 'id' | 'read'> {
    user_id: string;
    read: Generated<boolean>;
    /** Set while an email of this notification is waiting to go. */
    mail_due_at: Timestamp | null;
    mail_attempts: Generated<number>;
}

interface SellerApplications extends Keyed, Api.ApplicationInput {
    user_id: string;
    status: Generated<Api.SellerApplication['status']>;
    reason: string | null;
    reviewed_by: string | null;
    version: Generated<number>;
    created_at: Timestamp;
}

interface Listings extends Keyed, Omit<Api.ListingContent, 'also_fits' | 'photo_paths'> {
    seller_id: string;
    also_fits: Json<Api.Fitment[]>;
    /** Units that buyers are paying for right now. */
    reserved: Generated<number>;
    status: Generated<Api.ListingStatus>;
    reject_reason: string | null;
    version: Generated<number>;
    /** Set while the listing waits for a review or a second look. */
    queued_at: Timestamp | null;
    approved_content: ColumnType<Api.ListingContent | null, never, string>;
    /** Given at the first approval. "Newest" sorts by it. */
    publish_seq: number | null;
    created_at: Timestamp;
    updated_at: Timestamp;
}

export interface Tables extends OrderTables, SearchTables {
    installation: { mode: Api.ServerMode; signing_key: string };
    users: Users;
    sessions: { token_hash: string; user_id: string; by_link: boolean; created_at: Timestamp };
    magic_links: MagicLinks;
    rate_limits: { key: string; hits: number; resets_at: Timestamp };
    addresses: Keyed & Api.PostalAddress & { user_id: string };
    uploads: Uploads;
    notifications: Notifications;
    seller_applications: SellerApplications;
    listings: Listings;
    listing_photos: { id: Generated<string>; listing_id: string; path: string; position: number };
    decisions: Keyed & Omit<Api.Decision, 'id' | 'reviewer_name'> & { seller_id: string };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
