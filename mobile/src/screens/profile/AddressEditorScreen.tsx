import type { Address } from '@vintage-parts/contract';
import { AddressFields } from '../../components/addresses/AddressFields';
import { LoadedScreen } from '../../components/kit';
import { SaveScreen } from '../../components/profile/SaveScreen';
import { useAddressForm } from '../../hooks/useAddressForm';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';
import { addresses } from '../../services/accounts';

export function AddressEditorScreen({ route }: ScreenProps<'AddressEditor'>) {
    const addressId = route.params?.addressId;
    const saved = useResource(addressId ? 'addresses' : null, addresses.list);
    if (!addressId) return <Editor />;
    return (
        <LoadedScreen resource={saved}>
            {({ items }) => <Editor address={items.find(({ id }) => id === addressId)} />}
        </LoadedScreen>
    );
}

function Editor({ address }: { address?: Address }) {
    const form = useAddressForm(address);
    return (
        <SaveScreen form={form} subject="address">
            <AddressFields form={form} />
        </SaveScreen>
    );
}
