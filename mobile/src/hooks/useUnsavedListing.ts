import type { StoredFile } from '@vintage-parts/contract';
import { accountStore } from '../services/accountStore';
import type { ListingText } from '../utils/listingForm';
import { useStored } from './useStored';

/** Only what the seller changed, so that the other fields follow the server when the editor opens again. */
export interface UnsavedListing {
    text: Partial<ListingText>;
    photos?: StoredFile[];
}

const nameOf = (listingId = 'new') => `unsaved listing ${listingId}`;

/** Edits that the device keeps until they are saved. Without an id, those of a new listing. */
export const useUnsavedListing = (listingId?: string) => useStored<UnsavedListing>(nameOf(listingId));

export const forgetUnsavedListing = (listingId?: string) => void accountStore.set(nameOf(listingId), undefined);
