import { profileErrors } from '@vintage-parts/contract';
import { useSession, useUser } from '../contexts/SessionContext';
import { account } from '../services/accounts';
import { useForm } from './useForm';

export function useProfileForm() {
    const { display_name, country } = useUser();
    const { setUser } = useSession();
    return useForm({
        // Until a country is chosen, the name is only the server's stand-in.
        initial: country ? { display_name, country } : { display_name: '', country: '' },
        validate: profileErrors,
        onSubmit: async (values) => setUser(await account.update(values))
    });
}
