import type { ApplicationInput, Listing, ListingContent, ListingStatus, Parcel } from '@vintage-parts/contract';
import { createSignal } from '../utils/signal';
import { api } from './api';
import { ApiError } from './ApiError';

const PAGE_SIZE = 50;

export const applications = {
    /** Null for someone who has never applied. */
    latest: () =>
        api('GET /me/seller-application').catch((error: unknown) =>
            error instanceof ApiError && error.code === 'not_found' ? null : Promise.reject(error)
        ),
    send: (body: ApplicationInput) => api('POST /seller-applications', { body })
};

/** Fires for each listing changed on this device. `listing` is null once it is deleted. */
export const listingChanges = createSignal<{ id: string; listing: Listing | null }>();

function announce(listing: Listing) {
    listingChanges.emit({ id: listing.id, listing });
    return listing;
}

export const ownListings = {
    list: (status?: ListingStatus, cursor?: string) =>
        api('GET /me/listings', { query: { status, cursor, limit: PAGE_SIZE } }),
    create: (body: ListingContent) => api('POST /listings', { body }).then(announce),
    edit: (id: string, body: Partial<ListingContent>) =>
        api('PATCH /listings/:id', { params: { id }, body }).then(announce),
    step: (id: string, step: 'submit' | 'pause' | 'resume') =>
        api(`POST /listings/:id/${step}`, { params: { id } }).then(announce),
    async remove(id: string) {
        await api('DELETE /listings/:id', { params: { id } });
        listingChanges.emit({ id, listing: null });
    },
    coverage: (query: Parcel) => api('GET /shipping/coverage', { query })
};
