import type { Queue } from '@vintage-parts/contract';

export type ReviewTabParams = { queue?: Queue } | undefined;

export type ReviewParams = {
    ReviewCase: { queue: Queue; id: string };
    Decisions: undefined;
    TakeDown: { listingId: string };
};

export const REVIEW_PATHS: Record<keyof ReviewParams, string> = {
    ReviewCase: 'review/:queue/:id',
    Decisions: 'review/decisions',
    TakeDown: 'listings/:listingId/take-down'
};
