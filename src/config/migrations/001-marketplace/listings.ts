export const LISTING_TABLES = `create table seller_applications (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    user_id uuid not null references users,
    business_name text not null,
    country char(2) not null,
    specialities text[] not null,
    document_paths text[] not null check (cardinality(document_paths) between 1 and 5),
    status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
    reason text,
    reviewed_by uuid references users,
    version integer not null default 1,
    created_at timestamptz(3) not null
)

create index on seller_applications (user_id, seq)

create unique index one_pending_application on seller_applications (user_id) where status = 'pending'

create index on seller_applications (created_at, seq) include (user_id) where status = 'pending'

create sequence publish_seq

create table listings (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    seller_id uuid not null references users,
    title text not null check (char_length(title) <= 120),
    make text not null,
    model text not null,
    year_from integer check (year_from >= 1885),
    year_to integer check (year_to >= year_from),
    also_fits jsonb not null,
    category text,
    part_number text,
    condition text check (condition in ('new_old_stock', 'used_good', 'used_fair', 'for_restoration')),
    price_cents bigint check (price_cents between 100 and 100000000),
    currency char(3),
    quantity integer check (quantity >= 0),
    reserved integer not null default 0 check (reserved between 0 and coalesce(quantity, 0)),
    weight_g integer check (weight_g > 0),
    length_mm integer check (length_mm > 0),
    width_mm integer check (width_mm > 0),
    height_mm integer check (height_mm > 0),
    description text not null,
    status text not null default 'draft'
        check (status in ('draft', 'in_review', 'active', 'paused', 'rejected', 'sold_out')),
    reject_reason text,
    version integer not null default 1,
    queued_at timestamptz(3),
    approved_content jsonb,
    publish_seq bigint unique,
    created_at timestamptz(3) not null,
    updated_at timestamptz(3) not null,
    check (status = 'draft' or char_length(title) >= 5 and num_nulls(year_from, year_to, category, condition,
        price_cents, currency, quantity, weight_g, length_mm, width_mm, height_mm) = 0),
    check (status not in ('active', 'paused', 'sold_out') or approved_content is not null),
    check (status <> 'active' or quantity > 0)
)

create index on listings (seller_id, seq)

create index on listings (seller_id, status, seq)

create index on listings (queued_at, seq) include (seller_id) where queued_at is not null

create table listing_photos (
    id uuid primary key default gen_random_uuid(),
    listing_id uuid not null references listings on delete cascade,
    path text not null references uploads,
    position integer not null check (position between 0 and 9),
    unique (listing_id, position)
)

create index on listing_photos (path)

create table decisions (
    id uuid primary key default gen_random_uuid(),
    seq bigserial unique,
    queue text not null,
    subject_id uuid not null,
    subject_title text not null,
    seller_id uuid not null references users,
    verdict text not null check (verdict in ('approve', 'reject', 'take_down', 'revoke')),
    reason text check (reason is not null or verdict = 'approve'),
    reviewer_id uuid not null references users check (reviewer_id <> seller_id),
    created_at timestamptz(3) not null
)

create index on decisions (subject_id)

create index on decisions (seller_id, seq)

create index on decisions (seller_id, queue, verdict)`;
