import { AddressForm } from '../../components/addresses/AddressForm';
import { LoadedScreen, Screen } from '../../components/kit';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/types';
import { addresses } from '../../services/accounts';

export function AddressEditorScreen({ navigation, route }: ScreenProps<'AddressEditor'>) {
    const addressId = route.params?.addressId;
    const saved = useResource(addressId ? 'addresses' : null, addresses.list);
    const editor = (
        <Screen>
            <AddressForm
                address={saved.data?.items.find(({ id }) => id === addressId)}
                onSaved={() => navigation.goBack()}
            />
        </Screen>
    );
    return addressId ? <LoadedScreen resource={saved}>{() => editor}</LoadedScreen> : editor;
}
