import { profileErrors } from '@vintage-parts/contract';
import { useSession, useUser } from '../contexts/SessionContext';
import { account } from '../services/accounts';
import { useForm } from './useForm';

export function useProfileForm() {
    const { display_name, country } = useUser();
    const { setUser } = useSession();
    return useForm({
        initial: { display_name, country: country ?? '' },
        validate: profileErrors,
        onSubmit: async (values) => setUser(await account.update(values))
    });
}
