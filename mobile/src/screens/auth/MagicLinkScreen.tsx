import { Platform } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, ErrorNotice } from '../../components/kit';
import { useSession } from '../../contexts/SessionContext';
import { useCommand } from '../../hooks/useCommand';
import { APP_LINK } from '../../navigation/linking';
import type { ScreenProps } from '../../navigation/types';
import { auth } from '../../services/accounts';
import { openOutside } from '../../services/outside';

const isPhoneBrowser = () => Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);

/** Where an emailed link lands. It waits for a tap, since mail scanners open links too. */
export function MagicLinkScreen({ navigation, route }: ScreenProps<'MagicLink'>) {
    const token = route.params?.token ?? '';
    const { user, begin } = useSession();
    const leave = () => (user ? navigation.popTo(user.country ? 'Tabs' : 'Welcome') : navigation.popTo('SignIn'));
    const redeem = useCommand(async () => {
        const session = await auth.redeemLink(token);
        await begin(session);
        // For any other account, the navigator starts afresh by itself.
        if (session.user.id === user?.id) leave();
    });
    const unusable = !token || (redeem.error && !redeem.error.retryable);
    const back = <Button label={user ? 'Back to the app' : 'Back to sign in'} variant="plain" onPress={leave} />;

    if (unusable) {
        return (
            <AuthLayout title="This link does not work" intro="A sign-in link works once, for 15 minutes." more={back}>
                {!user && <Button label="Email me a new link" onPress={() => navigation.replace('RequestLink')} />}
            </AuthLayout>
        );
    }
    return (
        <AuthLayout title="Finish signing in" intro="Continue with the address that this link was sent to." more={back}>
            <ErrorNotice error={redeem.error} />
            <Button label="Continue" busy={redeem.busy} onPress={redeem.run} />
            {isPhoneBrowser() && (
                <Button
                    label="Open in the app"
                    variant="secondary"
                    onPress={() => openOutside(`${APP_LINK}sign-in?token=${encodeURIComponent(token)}`)}
                />
            )}
        </AuthLayout>
    );
}
