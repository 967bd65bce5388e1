import { ProfileFields } from '../../components/profile/ProfileFields';
import { SaveScreen } from '../../components/profile/SaveScreen';
import { useProfileForm } from '../../hooks/useProfileForm';

export function EditProfileScreen() {
    const form = useProfileForm();
    return (
        <SaveScreen form={form} subject="details">
            <ProfileFields field={form.field} />
        </SaveScreen>
    );
}
