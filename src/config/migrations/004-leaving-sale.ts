// However a listing stops being active, it leaves search in the same transaction.
export const LEAVING_SALE = `create function leave_search() returns trigger language plpgsql as $$
    begin delete from search_index where listing_id = old.id; return null; end
$$

create trigger leave_search after update of status on listings
    for each row when (old.status = 'active' and new.status <> 'active') execute function leave_search()`;
