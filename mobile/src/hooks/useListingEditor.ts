import {
    changedFields,
    draftErrors,
    EMPTY_LISTING,
    fieldErrors,
    listingErrors,
    type FieldErrors,
    LIMITS,
    type Listing,
    type ListingContent
} from '@vintage-parts/contract';
import { useEffect, useState } from 'react';
import { useConfirm } from '../contexts/feedback';
import { ApiError } from '../services/ApiError';
import { catalogue } from '../services/catalogue';
import { discardListingDraft } from '../services/drafts';
import { ownListings } from '../services/selling';
import { differences, listingToText, readListing, thisYear, type ListingText } from '../utils/listingForm';
import { NO_FORWARDER, reviewWarning } from '../utils/listingWarnings';
import { readParcel } from '../utils/parcelForm';
import { joined } from '../utils/text';
import { useForm } from './useForm';
import { useLatest } from './useLatest';
import { useMarketplace } from './useMarketplace';
import { useUnsavedListing } from './useUnsavedListing';
import { useUploads } from './useUploads';
import { useUploadsField } from './useUploadsField';

export type SaveIntent = 'save' | 'submit';

/** If the reply to an earlier try was lost, the listing is already where the seller wants it. */
const submitOnce = (id: string) =>
    ownListings
        .step(id, 'submit')
        .catch((error: unknown) =>
            error instanceof ApiError && error.code === 'wrong_state' ? catalogue.listing(id) : Promise.reject(error)
        );

/** The editor's state. `listing` is the server's latest copy, and is absent for a new one. */
export function useListingEditor(listing: Listing | undefined, onSaved: (listing: Listing) => void) {
    const { currencies, ownCurrency } = useMarketplace();
    const confirm = useConfirm();
    // Edits are measured against the listing as it was opened, so that one left alone never undoes a sale.
    const [opened, setOpened] = useState(listing);
    const base = opened ?? EMPTY_LISTING;
    const baseText = listingToText(base, ownCurrency);
    const status = listing?.status ?? 'draft';

    const [unsaved, keepUnsaved] = useUnsavedListing(opened?.id);
    const [restored, setRestored] = useState(Boolean(unsaved));
    const photos = useUploads('listing', LIMITS.listingPhotos, unsaved?.photos ?? opened?.photos);

    function validate(text: ListingText, intent: SaveIntent): FieldErrors {
        const { content, unreadable } = readListing(text);
        const rules = status === 'draft' && intent === 'save' ? draftErrors : listingErrors;
        const errors = rules(content, { currentYear: thisYear(), currencies });
        // A sold-out listing can be edited without restocking it.
        if (intent === 'save' && content.quantity === base.quantity) delete errors.quantity;
        return { ...errors, ...unreadable, ...fieldErrors({ photo_paths: photos.fault }) };
    }

    async function acceptsConsequences(text: ListingText, intent: SaveIntent) {
        const { complete } = readParcel(text);
        const reachesBuyers =
            intent === 'submit' || (status !== 'draft' && changed.some((field) => complete && field in complete));
        const coverage = complete && reachesBuyers ? await ownListings.coverage(complete) : undefined;
        const stranded = coverage && !coverage.domestic && !coverage.international;
        const review = reviewWarning(status, changed);
        if (!review && !stranded) return true;
        return confirm({
            title: review ? 'Send it back to review?' : 'This parcel cannot be shipped',
            message: joined([review, stranded && NO_FORWARDER], '\n\n'),
            confirmLabel: review ? 'Save and send to review' : 'Continue anyway',
            cancelLabel: 'Keep editing'
        });
    }

    async function save(text: ListingText, intent: SaveIntent) {
        if (!(await acceptsConsequences(text, intent))) return;
        const edit: Partial<ListingContent> = Object.fromEntries(changed.map((field) => [field, content[field]]));
        const saved = await (opened ? ownListings.edit(opened.id, edit) : ownListings.create(content));
        // From here the server has it, so a retry after a failed submit makes no second listing.
        discardListingDraft(opened?.id);
        startFrom(saved);
        onSaved(intent === 'submit' ? await submitOnce(saved.id) : saved);
    }

    const form = useForm({ initial: { ...baseText, ...unsaved?.text }, validate, onSubmit: save });
    useUploadsField(photos, (photo_paths) => form.set({ photo_paths }));
    const { content } = readListing(form.values);
    const changed = changedFields(base, content);

    function startFrom(saved: Listing | undefined) {
        setOpened(saved);
        setRestored(false);
        form.reset(listingToText(saved ?? EMPTY_LISTING, ownCurrency));
        photos.reset(saved?.photos ?? []);
    }

    const typed = differences(baseText, form.values);
    const dirty = Object.keys(typed).length > 0;
    const toKeep = useLatest(dirty ? { text: typed, photos: typed.photo_paths && photos.files } : undefined);
    useEffect(() => keepUnsaved(toKeep.current), [form.values, keepUnsaved, toKeep]);

    return {
        form,
        photos,
        status,
        changed,
        dirty,
        restored: restored && dirty,
        discard: () => startFrom(listing ?? opened)
    };
}

export type ListingEditor = ReturnType<typeof useListingEditor>;
