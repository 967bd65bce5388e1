import { emailFault, fieldErrors } from '@vintage-parts/contract';
import { Button, ErrorNotice, Screen, TextField } from '../../components/kit';
import { useSession } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import { auth } from '../../services/accounts';

export function SignInScreen() {
    const session = useSession();
    const form = useForm({
        initial: { email: '', password: '' },
        validate: ({ email, password }) =>
            fieldErrors({ email: emailFault(email), password: !password && 'Enter your password.' }),
        onSubmit: async (values) => session.begin(await auth.signIn(values))
    });
    return (
        <Screen>
            <TextField label="Email" kind="email" {...form.field('email')} />
            <TextField
                label="Password"
                kind="password"
                onSubmitEditing={() => form.submit()}
                {...form.field('password')}
            />
            <ErrorNotice error={form.error} onRetry={form.submit} />
            <Button label="Sign in" busy={form.busy} onPress={form.submit} />
        </Screen>
    );
}
