import { useCallback, useRef, useState } from 'react';
import { toApiError, type ApiError } from '../services/ApiError';
import { useLatest } from './useLatest';

/** Runs an action once at a time, however fast it is tapped. `run` never throws: a failure lands in `error`. */
export function useCommand<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
    const [state, setState] = useState<{ busy: boolean; error?: ApiError }>({ busy: false });
    const running = useRef(false);
    const latest = useLatest(action);

    const run = useCallback(
        (...args: Args) => {
            if (running.current) return;
            running.current = true;
            setState({ busy: true });
            void latest
                .current(...args)
                .then(() => undefined, toApiError)
                .then((error) => {
                    running.current = false;
                    setState({ busy: false, error });
                });
        },
        [latest]
    );
    const clearError = useCallback(() => setState(({ busy }) => ({ busy })), []);

    return { run, busy: state.busy, error: state.error, clearError };
}
