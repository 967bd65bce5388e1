import { fieldErrors, LIMITS, passwordFault } from '@vintage-parts/contract';
import { Text, TextField } from '../../components/kit';
import { SaveScreen } from '../../components/profile/SaveScreen';
import { useSession, useUser } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import { account } from '../../services/accounts';

export function PasswordScreen() {
    const user = useUser();
    const { setUser } = useSession();
    const form = useForm({
        initial: { current_password: '', password: '' },
        validate: ({ current_password, password }) =>
            fieldErrors({
                current_password: user.needs_current_password && !current_password && 'Enter your current password.',
                password: passwordFault(password)
            }),
        onSubmit: async ({ current_password, password }) =>
            setUser(await account.setPassword({ password, current_password: current_password || undefined }))
    });
    // The pass that an emailed link gives can lapse while this screen is open.
    const asksCurrent = user.needs_current_password || form.errors.current_password || form.values.current_password;
    return (
        <SaveScreen form={form} subject="password">
            {asksCurrent ? (
                <TextField
                    label="Current password"
                    kind="password"
                    hint="Forgotten it? Sign out, and sign in with an emailed link."
                    {...form.field('current_password')}
                />
            ) : (
                <Text color="muted">You signed in with an emailed link, so no old password is needed.</Text>
            )}
            <TextField
                label="New password"
                kind="password"
                autoComplete="new-password"
                hint={`At least ${LIMITS.passwordLength.min} characters.`}
                {...form.field('password')}
            />
        </SaveScreen>
    );
}
