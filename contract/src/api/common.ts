export interface Page<Item> {
    items: Item[];
    next_cursor: string | null;
}

export interface PageQuery {
    cursor?: string;
    limit?: number;
}

export const ERROR_STATUSES = {
    malformed: 400,
    unauthenticated: 401,
    payment_declined: 402,
    forbidden: 403,
    seller_not_approved: 403,
    own_listing: 403,
    conflict_of_interest: 403,
    not_found: 404,
    sold_out: 409,
    being_paid_for: 409,
    not_available: 409,
    price_changed: 409,
    quote_expired: 409,
    no_shipping: 409,
    wrong_state: 409,
    stale_version: 409,
    open_orders: 409,
    too_large: 413,
    unsupported_file: 415,
    invalid: 422,
    rate_limited: 429,
    internal: 500,
    unavailable: 503
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

/** A sentence for each field at fault, by the field's name. */
export type FieldErrors = Record<string, string>;

export interface ErrorReply {
    error: { code: ErrorCode; message: string; request_id: string; fields?: FieldErrors };
}

export const UPLOAD_PURPOSES = ['listing', 'check', 'dispute', 'document'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

/** URLs are relative to the server. Those of private files are signed and last at least ten minutes. */
export interface StoredFile {
    path: string;
    url: string;
    /** Null for a PDF. */
    thumbnail_url: string | null;
}
