import { LIMITS, type DecisionInput, type Queue, type ReviewCase } from '@vintage-parts/contract';
import { api } from './api';

export type Verdict = 'approve' | 'reject';

type CaseRef = Pick<ReviewCase, 'queue' | 'id'>;

export const review = {
    counts: () => api('GET /review'),
    queue: (queue: Queue, cursor?: string) => api('GET /review/:queue', { params: { queue }, query: { cursor } }),
    read: ({ queue, id }: CaseRef) => api('GET /review/:queue/:id', { params: { queue, id } }),
    decide: ({ queue, id }: CaseRef, verdict: Verdict, body: DecisionInput) =>
        api(`POST /review/:queue/:id/${verdict}`, { params: { queue, id }, body }),
    takeDown: (id: string, reason: string) =>
        api('POST /review/listings/:id/take-down', { params: { id }, body: { reason } }),
    revoke: (user_id: string, reason: string) =>
        api('POST /review/sellers/:user_id/revoke', { params: { user_id }, body: { reason } }),
    decisions: (cursor?: string) => api('GET /review/decisions', { query: { cursor } }),

    /** The case after this one, so that reviewers who start at different places stay apart. Then the first. */
    async nextId({ queue, id }: CaseRef): Promise<string | undefined> {
        const { items } = await api('GET /review/:queue', { params: { queue }, query: { limit: LIMITS.pageSize } });
        const ids = items.map((item) => item.id);
        return ids[ids.indexOf(id) + 1] ?? ids.find((other) => other !== id);
    }
};
