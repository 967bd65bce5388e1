import {
    changedFields,
    contentOf,
    draftErrors,
    editEffect,
    EMPTY_LISTING,
    listingErrors,
    type FieldErrors,
    type Listing,
    type ListingContent,
    type ListingStep
} from '@vintage-parts/contract';
import { lockAccount } from '../accounts';
import { assertValid, notFound, Refusal, transact, type Context, type Tx } from '../kernel';
import { offeredCurrencies } from '../rates';
import { assertApprovedSeller } from '../sellers';
import { attachUploads } from '../uploads';
import { lockListing, saveListing, statusAfter, toListing, type ListingRow, type LockedListing } from './store';

const rulesOf = (tx: Tx) => ({ currentYear: new Date(tx.now).getUTCFullYear(), currencies: offeredCurrencies(tx) });

const columnsOf = ({ photo_paths, also_fits, ...columns }: ListingContent) => ({
    ...columns,
    also_fits: JSON.stringify(also_fits)
});

async function setPhotos(tx: Tx, sellerId: string, listing_id: string, paths: string[]): Promise<void> {
    await attachUploads(tx, sellerId, 'listing', paths);
    await tx.db.deleteFrom('listing_photos').where('listing_id', '=', listing_id).execute();
    const photos = paths.map((path, position) => ({ listing_id, path, position }));
    if (photos.length) await tx.db.insertInto('listing_photos').values(photos).execute();
}

async function lockOwn(tx: Tx, sellerId: string, id: string) {
    const locked = await lockListing(tx, id);
    if (locked.seller.id !== sellerId) throw notFound('listing');
    return locked;
}

/** Runs a command of an approved seller on one of their own listings. */
function changeListing(
    ctx: Context,
    sellerId: string,
    id: string,
    change: (tx: Tx, locked: LockedListing) => Promise<ListingRow>
): Promise<Listing> {
    return transact(ctx, async (tx) => {
        const locked = await lockOwn(tx, sellerId, id);
        assertApprovedSeller(locked.seller);
        return toListing(tx, await change(tx, locked));
    });
}

export function createListing(ctx: Context, sellerId: string, input: Partial<ListingContent>): Promise<Listing> {
    return transact(ctx, async (tx) => {
        assertApprovedSeller(await lockAccount(tx, sellerId, 'share'));
        const content = { ...EMPTY_LISTING, ...input };
        assertValid(draftErrors(content, rulesOf(tx)));
        const row = await tx.db
            .insertInto('listings')
            .values({ ...columnsOf(content), seller_id: sellerId, created_at: tx.now, updated_at: tx.now })
            .returningAll()
            .executeTakeFirstOrThrow();
        await setPhotos(tx, sellerId, row.id, content.photo_paths);
        return toListing(tx, { ...row, photo_paths: content.photo_paths });
    });
}

function editErrors(tx: Tx, listing: ListingRow, content: ListingContent): FieldErrors {
    const errors = (listing.status === 'draft' ? draftErrors : listingErrors)(content, rulesOf(tx));
    // Sales and cancellations can take the stock outside the range that a seller may enter.
    if (content.quantity === listing.quantity) delete errors.quantity;
    else if (Number(content.quantity) < listing.reserved) {
        errors.quantity ??= `Buyers are paying for ${listing.reserved} right now, so enter at least that many.`;
    }
    return errors;
}

export const editListing = (ctx: Context, sellerId: string, id: string, edit: Partial<ListingContent>) =>
    changeListing(ctx, sellerId, id, async (tx, locked) => {
        const { listing } = locked;
        const changed = changedFields(listing, edit);
        if (!changed.length) return listing;
        const content = contentOf({ ...listing, ...edit });
        assertValid(editErrors(tx, listing, content));
        if (changed.includes('photo_paths')) await setPhotos(tx, sellerId, id, content.photo_paths);

        const effect = editEffect(listing.status, changed);
        const steps: ListingStep[] = [];
        if (effect === 'new_review') steps.push('revise');
        else if (listing.status === 'sold_out' && changed.includes('quantity')) steps.push('restock');
        return saveListing(tx, locked, {
            ...columnsOf(content),
            status: statusAfter(listing.status, ...steps),
            version: listing.version + 1,
            queued_at: listing.queued_at ?? (effect === 'none' ? null : tx.now)
        });
    });

export const submitListing = (ctx: Context, sellerId: string, id: string) =>
    changeListing(ctx, sellerId, id, (tx, locked) => {
        const { listing } = locked;
        const status = statusAfter(listing.status, 'submit');
        assertValid(listingErrors(listing, rulesOf(tx)));
        return saveListing(tx, locked, {
            status,
            reject_reason: null,
            version: listing.version + 1,
            queued_at: tx.now
        });
    });

export const pauseOrResume = (ctx: Context, sellerId: string, id: string, step: 'pause' | 'resume') =>
    changeListing(ctx, sellerId, id, (tx, locked) =>
        saveListing(tx, locked, { status: statusAfter(locked.listing.status, step) })
    );

export function deleteListing(ctx: Context, sellerId: string, id: string): Promise<void> {
    return transact(ctx, async (tx) => {
        const { listing } = await lockOwn(tx, sellerId, id);
        if (listing.reserved) {
            throw new Refusal(
                'being_paid_for',
                'A buyer is paying for this part right now. Pause it, or try again shortly.'
            );
        }
        await tx.db.deleteFrom('listings').where('id', '=', id).execute();
    });
}
