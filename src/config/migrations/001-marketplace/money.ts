// A ledger entry moves one amount from one account to another, so it cannot be unbalanced.
export const MONEY_TABLES = `create table ledger_entries (
    seq bigserial,
    order_id uuid not null references orders,
    kind text not null,
    from_account text not null,
    to_account text not null check (to_account <> from_account),
    amount_cents bigint not null check (amount_cents > 0),
    currency char(3) not null,
    created_at timestamptz(3) not null,
    primary key (order_id, kind)
)

create unique index one_charge_per_order on ledger_entries (order_id) where to_account = 'escrow'

create unique index one_exit_per_order on ledger_entries (order_id) where from_account = 'escrow'

create function refuse_ledger_change() returns trigger language plpgsql as $$
    begin raise exception 'The ledger is append-only'; end
$$

create trigger append_only before update or delete or truncate on ledger_entries
    for each statement execute function refuse_ledger_change()

create table gateway_instructions (
    id uuid primary key default gen_random_uuid(),
    seq bigserial,
    order_id uuid not null references orders,
    kind text not null check (kind in ('charge', 'refund', 'payout')),
    user_id uuid not null references users,
    amount_cents bigint not null check (amount_cents > 0),
    currency char(3) not null,
    target text,
    status text not null
        check (status in ('pending', 'needs_payout_details', 'needs_operator', 'succeeded', 'failed')),
    attempts integer not null default 0,
    leased boolean not null default false,
    due_at timestamptz(3) check ((due_at is not null) = (status = 'pending')),
    action_url text,
    reference text,
    failure text,
    created_at timestamptz(3) not null
)

create index on gateway_instructions (order_id, seq)

create unique index one_live_instruction on gateway_instructions (order_id, kind) where status <> 'failed'

create index on gateway_instructions (due_at) where due_at is not null

create index on gateway_instructions (user_id) where status not in ('succeeded', 'failed')`;
