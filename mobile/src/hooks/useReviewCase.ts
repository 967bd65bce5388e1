import type { Queue } from '@vintage-parts/contract';
import { useEffect, useState } from 'react';
import { useToast } from '../contexts/feedback';
import { ApiError } from '../services/ApiError';
import { review, type Verdict } from '../services/review';
import { VERDICTS } from '../constants/verdicts';
import { useCommand } from './useCommand';
import { useResource } from './useResource';

// Often enough to notice another reviewer's decision, and to renew the signed links to private files.
const POLL_MS = 20_000;
// The next case puts its buttons where the last one's were, so the second half of a double tap must miss.
const SETTLE_MS = 500;

const OVERTAKEN: readonly ApiError['code'][] = ['stale_version', 'wrong_state', 'not_found'];

/** One case, for as long as it is on screen. `onNext` gets the case to open after it, if there is one. */
export function useReviewCase(queue: Queue, id: string, onNext: (id: string | undefined) => void) {
    const toast = useToast();
    const resource = useResource(`case ${queue} ${id}`, () => review.read({ queue, id }), { pollMs: POLL_MS });
    const { data, error } = resource;

    // A reload never changes which version gets decided: the reviewer must take in the new one first.
    const [seen, setSeen] = useState<{ version: number; open: boolean }>();
    if (data && !seen) setSeen(data);
    const [settled, setSettled] = useState<typeof seen>();
    useEffect(() => {
        const timer = setTimeout(() => setSettled(seen), SETTLE_MS);
        return () => clearTimeout(timer);
    }, [seen]);

    async function decide(verdict: Verdict, reason?: string) {
        if (!seen) return;
        // Asked first, while this case still has its place in the queue.
        const nextId = await review.nextId({ queue, id });
        try {
            await review.decide({ queue, id }, verdict, { version: seen.version, reason });
        } catch (failure) {
            if (failure instanceof ApiError && OVERTAKEN.includes(failure.code)) await resource.reload();
            throw failure;
        }
        toast(VERDICTS[queue][verdict].done);
        onNext(nextId);
    }

    const open = data?.open && error?.code !== 'not_found';
    const changed = data?.version !== seen?.version;
    return {
        resource,
        state: open ? (changed ? 'changed' : 'open') : seen?.open ? 'overtaken' : 'closed',
        seenVersion: seen?.version,
        ready: settled === seen,
        decide,
        acceptChange: () => setSeen(data),
        skip: useCommand(async () => onNext(await review.nextId({ queue, id })))
    } as const;
}

export type OpenCase = ReturnType<typeof useReviewCase>;
