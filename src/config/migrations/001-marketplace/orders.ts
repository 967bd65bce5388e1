// Quotes and orders hold a copy of their listing and outlive it, so listing_id is no foreign key.
export const ORDER_TABLES = `create table quotes (
    id uuid primary key default gen_random_uuid(),
    listing_id uuid not null,
    buyer_id uuid not null references users,
    address_id uuid not null,
    address jsonb not null,
    qty integer not null,
    item_cents bigint not null,
    shipping_cents bigint not null,
    fee_cents bigint not null,
    total_cents bigint not null,
    currency char(3) not null,
    carrier text not null,
    transit_days integer not null,
    expires_at timestamptz(3) not null
)

create index on quotes (buyer_id)

create index on quotes (expires_at)

create table orders (
    id uuid primary key default gen_random_uuid(),
    seq bigserial unique,
    quote_id uuid not null unique,
    listing_id uuid not null,
    listing jsonb not null,
    buyer_id uuid not null references users,
    seller_id uuid not null references users check (seller_id <> buyer_id),
    qty integer not null check (qty between 1 and 99),
    item_cents bigint not null check (item_cents > 0),
    shipping_cents bigint not null check (shipping_cents >= 0),
    fee_cents bigint not null check (fee_cents >= 0),
    total_cents bigint not null check (total_cents = item_cents * qty + shipping_cents + fee_cents),
    currency char(3) not null,
    address_id uuid,
    address jsonb,
    ships_from char(2) not null,
    status text not null default 'pending_payment' check (status in ('pending_payment', 'paid_in_escrow',
        'check_submitted', 'check_approved', 'check_rejected', 'shipped', 'delivered', 'completed', 'disputed',
        'refunded', 'cancelled')),
    escrow text not null default 'unpaid' check (escrow in ('unpaid', 'held', 'released', 'returned')),
    reserving boolean not null default false check (not reserving or status = 'pending_payment'),
    carrier text not null,
    transit_days integer not null,
    tracking_number text constraint one_order_per_tracking_number unique,
    pickup_date date,
    payment_ref text,
    rated boolean not null default false,
    created_at timestamptz(3) not null,
    paid_at timestamptz(3),
    escrow_deadline timestamptz(3) check (escrow_deadline = paid_at + interval '336 hours'),
    collected_at timestamptz(3),
    delivered_at timestamptz(3),
    escalated_at timestamptz(3),
    reminded_at timestamptz(3),
    timer_at timestamptz(3),
    poll_at timestamptz(3),
    check (escrow <> 'held' or status not in ('pending_payment', 'completed', 'refunded', 'cancelled'))
)

create index on orders (buyer_id, seq)

create index on orders (seller_id, seq)

create index on orders (buyer_id, status, seq)

create index on orders (seller_id, status, seq)

create index on orders (timer_at) where timer_at is not null

create index on orders (poll_at) where poll_at is not null

create table order_history (
    seq bigserial,
    order_id uuid not null references orders,
    step text not null,
    status text not null,
    actor_id uuid,
    at timestamptz(3) not null,
    primary key (order_id, seq)
)

create table shipment_checks (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    order_id uuid not null references orders,
    photo_paths text[] not null,
    weight_g integer not null check (weight_g > 0),
    length_mm integer not null check (length_mm > 0),
    width_mm integer not null check (width_mm > 0),
    height_mm integer not null check (height_mm > 0),
    checklist jsonb not null,
    status text not null default 'submitted' check (status in ('submitted', 'approved', 'rejected')),
    reason text,
    reviewed_by uuid references users,
    due_at timestamptz(3),
    created_at timestamptz(3) not null
)

create index on shipment_checks (order_id, seq)

create index on shipment_checks (due_at, seq) where due_at is not null

create index on shipment_checks (created_at) where due_at is not null

create table tracking_events (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    order_id uuid not null references orders,
    code text not null
        check (code in ('label_created', 'picked_up', 'in_transit', 'out_for_delivery', 'delivered', 'exception')),
    description text not null,
    location text,
    occurred_at timestamptz(3) not null,
    unique (order_id, occurred_at, code)
)

create table disputes (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    order_id uuid not null unique references orders,
    opened_by uuid not null references users,
    reason text not null check (reason in ('not_received', 'not_as_described', 'damaged')),
    status text not null default 'open' check (status in ('open', 'resolved_buyer', 'resolved_seller')),
    resolution_note text,
    version integer not null default 1,
    due_at timestamptz(3) not null,
    created_at timestamptz(3) not null
)

create index on disputes (due_at, seq) where status = 'open'

create index on disputes (created_at) where status = 'open'

create table statements (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    order_id uuid not null references disputes (order_id),
    author text not null check (author in ('buyer', 'seller', 'system')),
    details text not null,
    photo_paths text[] not null,
    created_at timestamptz(3) not null
)

create index on statements (order_id, seq)

create table ratings (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    order_id uuid not null unique references orders,
    seller_id uuid not null references users,
    stars integer not null check (stars between 1 and 5),
    comment text,
    created_at timestamptz(3) not null
)

create index on ratings (seller_id, seq)`;
