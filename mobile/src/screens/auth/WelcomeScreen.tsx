import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, SubmitBar } from '../../components/kit';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useSession } from '../../contexts/SessionContext';
import { useProfileForm } from '../../hooks/useProfileForm';

/** An account made by an emailed link has no country yet. */
export function WelcomeScreen() {
    const { signOut } = useSession();
    const form = useProfileForm();
    return (
        <AuthLayout
            title="Welcome"
            intro="Two details, and you can start looking for parts."
            more={<Button label="Sign out" variant="plain" onPress={signOut} />}
        >
            <ProfileFields field={form.field} />
            <SubmitBar label="Start" form={form} />
        </AuthLayout>
    );
}
