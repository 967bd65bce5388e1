import type { SellerStatus } from '../labels';
import type { ExchangeRates } from '../money';
import type { Timestamp } from '../time';
import type { StoredFile } from './common';

export interface User {
    id: string;
    email: string;
    display_name: string;
    /** Null for an account made by a magic link, until its owner chooses one. */
    country: string | null;
    is_seller: boolean;
    seller_status: SellerStatus;
    is_reviewer: boolean;
    email_verified: boolean;
    /** Whether setting a password needs the current one. It does not just after a magic link. */
    needs_current_password: boolean;
    created_at: Timestamp;
}

export interface Session {
    token: string;
    user: User;
}

export interface Credentials {
    email: string;
    password: string;
}

export interface ProfileInput {
    display_name: string;
    country: string;
}

export type SignUpInput = Credentials & ProfileInput;

export interface AddressInput {
    name: string;
    line1: string;
    line2?: string | null;
    city: string;
    region?: string | null;
    postcode?: string | null;
    country: string;
    phone?: string | null;
}

export type PostalAddress = Required<AddressInput>;

export interface Address extends PostalAddress {
    id: string;
    user_id: string;
}

export interface PayoutInput {
    account_holder: string;
    account_number: string;
    bank_code?: string | null;
}

export interface PayoutDetails {
    /** The last four characters of the account number, or null while there are no details. */
    last4: string | null;
    /** Released money that has not been paid out yet. */
    owed: { currency: string; amount_cents: number }[];
}

export interface ApplicationInput {
    business_name: string;
    country: string;
    specialities: string[];
    document_paths: string[];
}

export interface SellerApplication extends ApplicationInput {
    id: string;
    user_id: string;
    documents: StoredFile[];
    status: Exclude<SellerStatus, 'none'>;
    reason: string | null;
    reviewed_by: string | null;
    version: number;
    created_at: Timestamp;
}

export type NotificationKind =
    'new_match' | 'order_update' | 'escrow_deadline' | 'listing_update' | 'seller_update' | 'review_needed';

export interface Notification {
    id: string;
    kind: NotificationKind;
    title: string;
    body: string;
    order_id: string | null;
    listing_id: string | null;
    read: boolean;
    created_at: Timestamp;
}

/** A reminder that the server will send unless the order moves on, so that a phone can schedule it too. */
export interface UpcomingReminder {
    order_id: string;
    title: string;
    body: string;
    at: Timestamp;
}

export interface InboxSummary {
    unread: number;
    upcoming: UpcomingReminder[];
    server_time: Timestamp;
}

/** A way to pay that the payment sheet offers. Its token is what `pay` takes. */
export interface PaymentMethod {
    token: string;
    label: string;
    description: string;
}

export type ServerMode = 'sandbox' | 'live';

export interface MarketplaceInfo {
    mode: ServerMode;
    support_email: string | null;
    exchange_rates: ExchangeRates;
    payment_methods: PaymentMethod[];
}
