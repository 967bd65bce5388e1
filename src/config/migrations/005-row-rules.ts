// PostgreSQL parses a table's checks anew for every statement, which took an eighth of a payment's time. It keeps a
// function compiled, so the two tables with the most checks get the same rules as one function each.
// The fill factor lets an order's row change in its page, without a new entry in each index.
export const ROW_RULES = `create function order_is_sound(o orders) returns boolean language plpgsql immutable as $$
    begin return o.seller_id <> o.buyer_id
        and o.qty between 1 and 99
        and o.item_cents > 0 and o.shipping_cents >= 0 and o.fee_cents >= 0
        and o.total_cents = o.item_cents * o.qty + o.shipping_cents + o.fee_cents
        and o.status in ('pending_payment', 'paid_in_escrow', 'check_submitted', 'check_approved', 'check_rejected',
            'shipped', 'delivered', 'completed', 'disputed', 'refunded', 'cancelled')
        and o.escrow in ('unpaid', 'held', 'released', 'returned')
        and (not o.reserving or o.status = 'pending_payment')
        and o.escrow_deadline = o.paid_at + interval '336 hours'
        and (o.escrow <> 'held' or o.status not in ('pending_payment', 'completed', 'refunded', 'cancelled'));
    end
$$

create function listing_is_sound(l listings) returns boolean language plpgsql immutable as $$
    begin return char_length(l.title) <= 120
        and l.year_from >= 1885 and l.year_to >= l.year_from
        and l.condition in ('new_old_stock', 'used_good', 'used_fair', 'for_restoration')
        and l.price_cents between 100 and 100000000
        and l.reserved between 0 and coalesce(l.quantity, 0)
        and least(l.weight_g, l.length_mm, l.width_mm, l.height_mm) > 0
        and l.status in ('draft', 'in_review', 'active', 'paused', 'rejected', 'sold_out')
        and (l.status = 'draft' or char_length(l.title) >= 5 and num_nulls(l.year_from, l.year_to, l.category,
            l.condition, l.price_cents, l.currency, l.quantity, l.weight_g, l.length_mm, l.width_mm, l.height_mm) = 0)
        and (l.status not in ('active', 'paused', 'sold_out') or l.approved_content is not null)
        and (l.status <> 'active' or l.quantity > 0);
    end
$$

do $$ declare replaced record; begin
    for replaced in
        select conrelid::regclass as owner, conname from pg_constraint
        where contype = 'c' and conrelid in ('orders'::regclass, 'listings'::regclass)
    loop
        execute format('alter table %s drop constraint %I', replaced.owner, replaced.conname);
    end loop;
end $$

alter table orders add constraint order_is_sound check (order_is_sound(orders)), set (fillfactor = 75)

alter table listings add constraint listing_is_sound check (listing_is_sound(listings))`;
