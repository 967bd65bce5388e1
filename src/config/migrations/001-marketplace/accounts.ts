export const ACCOUNT_TABLES = `create table installation (
    only_row boolean primary key default true check (only_row),
    mode text not null check (mode in ('sandbox', 'live')),
    signing_key text not null
)

create table users (
    id uuid primary key default gen_random_uuid(),
    email text unique,
    email_verified boolean not null default false,
    password_hash text,
    display_name text not null,
    country char(2),
    seller_status text not null default 'none' check (seller_status in ('none', 'pending', 'approved', 'rejected')),
    is_seller boolean not null generated always as (seller_status = 'approved') stored,
    is_reviewer boolean not null default false,
    business_name text,
    seller_country char(2),
    payout_ref text,
    payout_last4 text,
    rating_sum integer not null default 0,
    rating_count integer not null default 0,
    created_at timestamptz(3) not null,
    deleted_at timestamptz(3),
    check ((email is null) = (deleted_at is not null)),
    check (seller_status <> 'approved' or seller_country is not null)
)

create index on users (id) where is_reviewer

create table sessions (
    token_hash text primary key,
    user_id uuid not null references users,
    by_link boolean not null,
    created_at timestamptz(3) not null
)

create index on sessions (user_id)

create index on sessions (created_at)

create table magic_links (
    id uuid primary key default gen_random_uuid(),
    email text not null,
    token_hash text unique,
    mail_due_at timestamptz(3),
    expires_at timestamptz(3) not null
)

create index on magic_links (mail_due_at) where mail_due_at is not null

create unlogged table rate_limits (
    key text primary key,
    hits integer not null,
    resets_at timestamptz(3) not null
)

create table addresses (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    user_id uuid not null references users,
    name text not null,
    line1 text not null,
    line2 text,
    city text not null,
    region text,
    postcode text,
    country char(2) not null,
    phone text
)

create index on addresses (user_id, seq)

create table uploads (
    path text primary key,
    owner_id uuid not null references users,
    purpose text check (purpose in ('listing', 'check', 'dispute', 'document')),
    fingerprint text,
    discard_at timestamptz(3)
)

create index on uploads (owner_id)

create index on uploads (discard_at) where discard_at is not null

create index on uploads (fingerprint, owner_id) where fingerprint is not null

create table notifications (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    user_id uuid not null references users,
    kind text not null,
    title text not null,
    body text not null,
    order_id uuid,
    listing_id uuid,
    read boolean not null default false,
    mail_due_at timestamptz(3),
    mail_attempts integer not null default 0,
    created_at timestamptz(3) not null
)

create index on notifications (user_id, seq)

create index on notifications (user_id, seq) where not read

create index on notifications (listing_id) where listing_id is not null

create index on notifications (mail_due_at) where mail_due_at is not null`;
