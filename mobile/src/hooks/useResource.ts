import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { toApiError, type ApiError } from '../services/ApiError';
import { connection } from '../services/connection';
import { useLatest } from './useLatest';

export interface ResourceOptions {
    /** Reloads this often while the screen is in view. */
    pollMs?: number;
    /** Keeps the old key's data until the new key's arrives. */
    keepPrevious?: boolean;
    /** Loads on each return to the screen unless this is false. */
    reloadOnFocus?: boolean;
}

export interface Resource<Data> {
    data: Data | undefined;
    /** The latest load's failure. `data` may still hold an earlier reply. */
    error: ApiError | undefined;
    /** True until this key has a reply or a failure. */
    loading: boolean;
    /** True while a `refresh` is under way. */
    refreshing: boolean;
    /** Loads again, quietly. */
    reload(): Promise<void>;
    /** Loads again, for a pull or a retry button. */
    refresh(): Promise<void>;
    /** Takes a newer record, such as a command's reply, and drops any load under way. */
    set(data: Data): void;
}

/**
 * Loads a record, and again on focus, on return to the foreground and when the connection comes back.
 * `key` names what `load` fetches: a new key loads afresh, and null loads nothing.
 */
export function useResource<Data>(
    key: string | null,
    load: () => Promise<Data>,
    { pollMs, keepPrevious = false, reloadOnFocus = true }: ResourceOptions = {}
): Resource<Data> {
    const [state, setState] = useState<{ key?: string | null; data?: Data; error?: ApiError }>({});
    const [refreshing, setRefreshing] = useState(false);
    const latest = useLatest({ key, load, state });
    const turn = useRef({ count: 0, pending: false });

    const reload = useCallback(async () => {
        const { key, load } = latest.current;
        if (key === null) return;
        const count = turn.current.count + 1;
        turn.current = { count, pending: true };
        const outcome = await load().then(
            (data) => ({ data, error: undefined }),
            (error: unknown) => ({ error: toApiError(error) })
        );
        if (count !== turn.current.count) return;
        turn.current.pending = false;
        setState((last) => ({ key, data: last.key === key ? last.data : undefined, ...outcome }));
    }, [latest]);

    const refresh = useCallback(async () => {
        setRefreshing(true);
        await reload();
        setRefreshing(false);
    }, [reload]);

    const set = useCallback(
        (data: Data) => {
            turn.current = { count: turn.current.count + 1, pending: false };
            setState({ key: latest.current.key, data });
        },
        [latest]
    );

    useFocusEffect(
        useCallback(() => {
            const { state } = latest.current;
            if (reloadOnFocus || state.key !== key || state.error || turn.current.pending) void reload();
            const foreground = AppState.addEventListener('change', (now) => now === 'active' && void reload());
            const unsubscribe = connection.subscribe(() => connection.isOnline() && void reload());
            return () => {
                foreground.remove();
                unsubscribe();
            };
        }, [key, reloadOnFocus, reload, latest])
    );

    useFocusEffect(
        useCallback(() => {
            if (!pollMs) return;
            const isDue = () =>
                !turn.current.pending && connection.isOnline() && AppState.currentState !== 'background';
            const timer = setInterval(() => isDue() && void reload(), pollMs);
            return () => clearInterval(timer);
        }, [pollMs, reload])
    );

    const current = state.key === key;
    return {
        data: current || keepPrevious ? state.data : undefined,
        error: current ? state.error : undefined,
        loading: key !== null && !current,
        refreshing,
        reload,
        refresh,
        set
    };
}
