import { LIMITS, signUpErrors } from '@vintage-parts/contract';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, ErrorNotice, TextField } from '../../components/kit';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useSession } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { auth } from '../../services/accounts';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
    const session = useSession();
    const form = useForm({
        initial: { display_name: '', country: '', email: '', password: '' },
        validate: signUpErrors,
        onSubmit: async (values) => session.begin(await auth.signUp(values))
    });
    return (
        <AuthLayout
            title="Create your account"
            more={
                <Button label="I already have an account" variant="plain" onPress={() => navigation.popTo('SignIn')} />
            }
        >
            <ProfileFields field={form.field} />
            <TextField label="Email" kind="email" {...form.field('email')} />
            <TextField
                label="Password"
                kind="password"
                autoComplete="new-password"
                hint={`At least ${LIMITS.passwordLength.min} characters.`}
                onSubmitEditing={() => form.submit()}
                {...form.field('password')}
            />
            <ErrorNotice error={form.error} onRetry={form.submit} />
            <Button label="Sign up" busy={form.busy} onPress={form.submit} />
        </AuthLayout>
    );
}
