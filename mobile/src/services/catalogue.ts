import { LIMITS, type SearchFilters, type SuggestionQuery } from '@vintage-parts/contract';
import { api } from './api';

export const catalogue = {
    search: (filters: SearchFilters, cursor?: string) => api('GET /search', { query: { ...filters, cursor } }),
    suggest: (query: SuggestionQuery) => api('GET /search/suggestions', { query }),
    listing: (id: string) => api('GET /listings/:id', { params: { id } })
};

export const savedSearches = {
    list: () => api('GET /saved-searches', { query: { limit: LIMITS.savedSearches } }),
    add: (filters: SearchFilters) => api('POST /saved-searches', { body: { filters } }),
    remove: (id: string) => api('DELETE /saved-searches/:id', { params: { id } })
};
