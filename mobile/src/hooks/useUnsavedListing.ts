import type { StoredFile } from '@vintage-parts/contract';
import { listingDraftName } from '../services/drafts';
import type { ListingText } from '../utils/listingForm';
import { useStored } from './useStored';

/** Only what the seller changed, so that the other fields follow the server when the editor opens again. */
interface UnsavedListing {
    text: Partial<ListingText>;
    photos?: StoredFile[];
}

/** Edits that the device keeps until they are saved. Without an id, those of a new listing. */
export const useUnsavedListing = (listingId?: string) => useStored<UnsavedListing>(listingDraftName(listingId));
