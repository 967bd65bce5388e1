import type { QueueCounts } from '@vintage-parts/contract';
import { useUser } from '../contexts/SessionContext';
import { review } from '../services/review';
import { useResource } from './useResource';
import { useStored } from './useStored';

const POLL_MS = 60_000;

/** How much waits in each queue. The tab's badge and the console share one copy. Nothing loads for other users. */
export function useQueueCounts() {
    const { is_reviewer } = useUser();
    const [counts, keep] = useStored<QueueCounts>('queue counts');
    const { reload } = useResource(is_reviewer ? 'queue counts' : null, () => review.counts().then(keep), {
        pollMs: POLL_MS
    });
    const total = Object.values(counts?.queues ?? {}).reduce((sum, { count }) => sum + count, 0);
    return { counts, total, reload };
}
