import type { Session, User } from '@vintage-parts/contract';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { account, auth } from '../services/accounts';
import { accountStore } from '../services/accountStore';
import { sessionExpiry, setSessionToken } from '../services/api';
import { connection, watchConnection } from '../services/connection';
import { tokenStore } from '../services/tokenStore';

interface SessionState {
    user: User | null;
    /** True when the server ended the last session, rather than the user. */
    expired: boolean;
}

interface SessionActions {
    begin(session: Session): Promise<void>;
    /** Ends the session and wipes what the device kept for the account. */
    signOut(): Promise<void>;
    setUser(user: User): void;
    /** Reads the user and the marketplace's settings again. It never fails: the last known ones stay. */
    refresh(): Promise<void>;
}

const SessionContext = createContext<(SessionState & SessionActions) | null>(null);

const storedUser = () => accountStore.get<User>('user') ?? null;

async function restore(): Promise<User | null> {
    const [token] = await Promise.all([tokenStore.read(), accountStore.load()]);
    const user = token ? storedUser() : null;
    setSessionToken(user && token);
    return user;
}

export function SessionProvider({ children }: { children: ReactNode }) {
    const [state, setState] = useState<SessionState>();

    const actions = useMemo((): SessionActions => {
        function setUser(user: User) {
            // A reply may arrive after its account has signed out.
            if (storedUser()?.id !== user.id) return;
            void accountStore.set('user', user);
            setState((current) => (current?.user ? { user, expired: false } : current));
        }
        return {
            setUser,
            async begin({ token, user }) {
                if (storedUser()?.id !== user.id) await accountStore.clear();
                await Promise.all([tokenStore.write(token), accountStore.set('user', user)]);
                setSessionToken(token);
                setState({ user, expired: false });
            },
            async signOut() {
                // Signing out works offline too: the server then lets the session lapse.
                auth.signOut().catch(() => undefined);
                setSessionToken(null);
                setState({ user: null, expired: false });
                await Promise.all([tokenStore.clear(), accountStore.clear()]);
            },
            async refresh() {
                await Promise.allSettled([
                    account.get().then(setUser),
                    account.marketplace().then((info) => storedUser() && accountStore.set('marketplace', info))
                ]);
            }
        };
    }, []);

    useEffect(watchConnection, []);

    useEffect(() => {
        void restore()
            .catch(() => null)
            .then((user) => setState({ user, expired: false }));
        // Drafts and an unfinished payment stay on the device for when the same account signs in again.
        return sessionExpiry.subscribe(() => {
            setSessionToken(null);
            setState((current) => (current?.user ? { user: null, expired: true } : current));
            void tokenStore.clear();
        });
    }, []);

    const userId = state?.user?.id;
    useEffect(() => {
        if (!userId) return;
        const refresh = () => void actions.refresh();
        refresh();
        const foreground = AppState.addEventListener('change', (appState) => appState === 'active' && refresh());
        const unsubscribe = connection.subscribe(() => connection.isOnline() && refresh());
        return () => {
            foreground.remove();
            unsubscribe();
        };
    }, [userId, actions]);

    const value = useMemo(() => state && { ...state, ...actions }, [state, actions]);
    return value ? <SessionContext value={value}>{children}</SessionContext> : null;
}

export function useSession() {
    const session = useContext(SessionContext);
    if (!session) throw new Error('useSession needs a SessionProvider.');
    return session;
}

/** The signed-in user, for screens that exist only while there is one. */
export function useUser(): User {
    const { user } = useSession();
    if (!user) throw new Error('useUser needs a signed-in user.');
    return user;
}
