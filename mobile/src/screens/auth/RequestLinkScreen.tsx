import { cleanEmail, emailFault, fieldErrors } from '@vintage-parts/contract';
import { useState } from 'react';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, ErrorNotice, Notice, TextField } from '../../components/kit';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/types';
import { auth } from '../../services/accounts';

export function RequestLinkScreen({ navigation, route }: ScreenProps<'RequestLink'>) {
    const [sentTo, setSentTo] = useState<string>();
    const form = useForm({
        initial: { email: route.params?.email ?? '' },
        validate: ({ email }) => fieldErrors({ email: emailFault(email) }),
        async onSubmit({ email }) {
            await auth.requestLink(email);
            setSentTo(cleanEmail(email));
        }
    });
    const forgot = route.params?.forgot;
    return (
        <AuthLayout
            title={forgot ? 'Forgot your password?' : 'Sign in by email'}
            intro={
                forgot
                    ? 'We will email you a link that signs you in. Then choose a new password in Profile.'
                    : 'We will email you a link that signs you in, with no password.'
            }
            more={<Button label="Back to sign in" variant="plain" onPress={() => navigation.popTo('SignIn')} />}
        >
            <TextField label="Email" kind="email" onSubmitEditing={() => form.submit()} {...form.field('email')} />
            <ErrorNotice error={form.error} onRetry={form.submit} />
            {sentTo && (
                <Notice
                    tone="success"
                    title="Check your email"
                    message={`We sent a link to ${sentTo}. It works once, for 15 minutes.`}
                />
            )}
            <Button
                label={sentTo ? 'Send another link' : 'Send the link'}
                variant={sentTo ? 'secondary' : 'primary'}
                busy={form.busy}
                onPress={form.submit}
            />
        </AuthLayout>
    );
}
