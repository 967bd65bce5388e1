import type { Address } from '@vintage-parts/contract';
import { Button, Card, ErrorNotice, IconButton, List, Row, Screen, Inline } from '../../components/kit';
import { useConfirm } from '../../contexts/feedback';
import { useCommand } from '../../hooks/useCommand';
import { usePagedList } from '../../hooks/usePagedList';
import type { ScreenProps } from '../../navigation/types';
import { addresses } from '../../services/accounts';
import { formatAddress } from '../../utils/text';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
    const confirm = useConfirm();
    const list = usePagedList('addresses', addresses.list);
    const remove = useCommand(async (address: Address) => {
        const message = `${formatAddress(address)}. Orders already placed are not affected.`;
        if (!(await confirm({ title: 'Delete this address?', message, confirmLabel: 'Delete', destructive: true })))
            return;
        await addresses.remove(address.id);
        await list.reload();
    });
    const footer = (
        <>
            <ErrorNotice error={remove.error} />
            <Button label="Add an address" icon="add" onPress={() => navigation.navigate('AddressEditor')} />
        </>
    );
    return (
        <Screen scroll={false} footer={footer}>
            <List
                list={list}
                empty={{
                    icon: 'location-outline',
                    title: 'No addresses yet',
                    message: 'Add where parts should be delivered or picked up.'
                }}
                renderItem={(address) => (
                    <Card>
                        <Row
                            title={address.name}
                            detail={formatAddress(address)}
                            end={
                                <Inline gap="none">
                                    <IconButton
                                        label={`Edit ${address.line1}`}
                                        icon="create-outline"
                                        onPress={() => navigation.navigate('AddressEditor', { addressId: address.id })}
                                    />
                                    <IconButton
                                        label={`Delete ${address.line1}`}
                                        icon="trash-outline"
                                        color="muted"
                                        onPress={() => remove.run(address)}
                                    />
                                </Inline>
                            }
                        />
                    </Card>
                )}
            />
        </Screen>
    );
}
