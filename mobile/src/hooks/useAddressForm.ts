import { addressErrors, type Address } from '@vintage-parts/contract';
import { useUser } from '../contexts/SessionContext';
import { addresses } from '../services/accounts';
import { useForm } from './useForm';

/** Edits the address or, without one, adds a new one. */
export function useAddressForm(address: Address | undefined, onSaved?: (saved: Address) => void) {
    const user = useUser();
    return useForm({
        initial: {
            country: address?.country ?? user.country ?? '',
            name: address?.name ?? user.display_name,
            line1: address?.line1 ?? '',
            line2: address?.line2 ?? '',
            city: address?.city ?? '',
            region: address?.region ?? '',
            postcode: address?.postcode ?? '',
            phone: address?.phone ?? ''
        },
        validate: addressErrors,
        onSubmit: (values) => (address ? addresses.update(address.id, values) : addresses.add(values)).then(onSaved)
    });
}
