import { emailFault, fieldErrors } from '@vintage-parts/contract';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, Column, ErrorNotice, Notice, TextField } from '../../components/kit';
import { useSession } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { auth } from '../../services/accounts';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
    const session = useSession();
    const form = useForm({
        initial: { email: '', password: '' },
        validate: ({ email, password }) =>
            fieldErrors({ email: emailFault(email), password: !password && 'Enter your password.' }),
        onSubmit: async (values) => session.begin(await auth.signIn(values))
    });
    const requestLink = (forgot: boolean) => navigation.navigate('RequestLink', { email: form.values.email, forgot });

    return (
        <AuthLayout
            title="Welcome back"
            more={
                <Button label="Create an account" variant="secondary" onPress={() => navigation.navigate('SignUp')} />
            }
        >
            {session.expired && <Notice tone="warning" message="Your session has ended. Sign in again to carry on." />}
            <TextField label="Email" kind="email" {...form.field('email')} />
            <TextField
                label="Password"
                kind="password"
                enterKeyHint="go"
                onSubmitEditing={() => form.submit()}
                {...form.field('password')}
            />
            <ErrorNotice error={form.error} onRetry={form.submit} />
            <Column gap="xs">
                <Button label="Sign in" busy={form.busy} onPress={form.submit} />
                <Button label="Email me a sign-in link" variant="plain" compact onPress={() => requestLink(false)} />
                <Button label="Forgot your password?" variant="plain" compact onPress={() => requestLink(true)} />
            </Column>
        </AuthLayout>
    );
}
