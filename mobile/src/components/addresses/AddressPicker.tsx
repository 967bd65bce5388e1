import type { Address } from '@vintage-parts/contract';
import { useEffect, useState } from 'react';
import { useAddressForm } from '../../hooks/useAddressForm';
import { useLatest } from '../../hooks/useLatest';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useResource } from '../../hooks/useResource';
import { addresses } from '../../services/accounts';
import { formatAddress } from '../../utils/text';
import { Button, Card, Column, Loaded, RadioRow, SubmitBar } from '../kit';
import { AddressFields } from './AddressFields';

interface Props {
    label: string;
    /** Undefined until the addresses have loaded. */
    value: Address | null | undefined;
    /** Null while a new address is being typed, so that nothing is sent to the old one by mistake. */
    onChange(address: Address | null): void;
}

/** The user's addresses, with the first one chosen. It shows the form when there are none, or to add another. */
export function AddressPicker({ label, value, onChange }: Props) {
    const saved = useResource('addresses', async () => (await addresses.list()).items);
    const [adding, setAdding] = useState(false);
    const chosen = adding ? null : (saved.data?.find(({ id }) => id === value?.id) ?? saved.data?.[0] ?? null);

    const notify = useLatest(onChange);
    const changed = saved.data !== undefined && JSON.stringify(chosen) !== JSON.stringify(value);
    useEffect(() => {
        if (changed) notify.current(chosen);
    }, [changed, chosen, notify]);

    return (
        <Loaded resource={saved}>
            {(items) => (
                <Card>
                    {adding || items.length === 0 ? (
                        <NewAddress
                            onCancel={items.length ? () => setAdding(false) : undefined}
                            onSaved={(address) => {
                                saved.set([address, ...items]);
                                setAdding(false);
                                onChange(address);
                            }}
                        />
                    ) : (
                        <>
                            <Column role="radiogroup" aria-label={label} gap="sm">
                                {items.map((address) => (
                                    <RadioRow
                                        key={address.id}
                                        label={address.name}
                                        detail={formatAddress(address)}
                                        checked={address === chosen}
                                        onPress={() => onChange(address)}
                                    />
                                ))}
                            </Column>
                            <Button
                                label="Add an address"
                                icon="add"
                                variant="secondary"
                                compact
                                onPress={() => setAdding(true)}
                            />
                        </>
                    )}
                </Card>
            )}
        </Loaded>
    );
}

function NewAddress({ onSaved, onCancel }: { onSaved(address: Address): void; onCancel?(): void }) {
    const form = useAddressForm(undefined, onSaved);
    useLeaveGuard(form.dirty);
    return (
        <Column>
            <AddressFields form={form} />
            <Column gap="sm">
                <SubmitBar label="Save address" form={form} />
                {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
            </Column>
        </Column>
    );
}
