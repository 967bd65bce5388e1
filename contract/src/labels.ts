/** The codes that the API uses, each with the words that people read. */

export const CATEGORY_LABELS = {
    engine: 'Engine',
    fuel: 'Fuel system',
    exhaust: 'Exhaust',
    electrical: 'Electrical',
    transmission: 'Transmission',
    frame: 'Frame',
    suspension: 'Suspension',
    brakes: 'Brakes',
    wheels: 'Wheels',
    bodywork: 'Bodywork',
    controls: 'Controls',
    instruments: 'Instruments',
    other: 'Other'
} as const;
export type Category = keyof typeof CATEGORY_LABELS;

export const CONDITION_LABELS = {
    new_old_stock: 'New old stock',
    used_good: 'Used, good',
    used_fair: 'Used, fair',
    for_restoration: 'For restoration'
} as const;
export type Condition = keyof typeof CONDITION_LABELS;

export const SORT_LABELS = {
    newest: 'Newest first',
    price_asc: 'Lowest price',
    price_desc: 'Highest price'
} as const;
export type SearchSort = keyof typeof SORT_LABELS;

export const SELLER_STATUS_LABELS = {
    none: 'Not a seller',
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected'
} as const;
export type SellerStatus = keyof typeof SELLER_STATUS_LABELS;

export const LISTING_STATUS_LABELS = {
    draft: 'Draft',
    in_review: 'In review',
    active: 'Active',
    paused: 'Paused',
    rejected: 'Rejected',
    sold_out: 'Sold out'
} as const;
export type ListingStatus = keyof typeof LISTING_STATUS_LABELS;

export const ORDER_STATUS_LABELS = {
    pending_payment: 'Awaiting payment',
    paid_in_escrow: 'Paid, held in escrow',
    check_submitted: 'Check in review',
    check_approved: 'Check approved',
    check_rejected: 'Check rejected',
    shipped: 'Shipped',
    delivered: 'Delivered',
    completed: 'Completed',
    disputed: 'Disputed',
    refunded: 'Refunded',
    cancelled: 'Cancelled'
} as const;
export type OrderStatus = keyof typeof ORDER_STATUS_LABELS;

export const TRACKING_LABELS = {
    label_created: 'Label created',
    picked_up: 'Picked up',
    in_transit: 'In transit',
    out_for_delivery: 'Out for delivery',
    delivered: 'Delivered',
    exception: 'Delivery problem'
} as const;
export type TrackingCode = keyof typeof TRACKING_LABELS;

export const DISPUTE_REASON_LABELS = {
    not_received: 'Not received',
    not_as_described: 'Not as described',
    damaged: 'Damaged'
} as const;
export type DisputeReason = keyof typeof DISPUTE_REASON_LABELS;

export const QUEUE_LABELS = {
    applications: 'Applications',
    listings: 'Listings',
    checks: 'Checks',
    disputes: 'Disputes'
} as const;
export type Queue = keyof typeof QUEUE_LABELS;

/** The codes of a label table, in its order. */
export const codesOf = <Code extends string>(labels: Record<Code, unknown>): Code[] => Object.keys(labels) as Code[];
