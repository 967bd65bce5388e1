import { addressErrors, addressFormat, type Address } from '@vintage-parts/contract';
import { useUser } from '../../contexts/SessionContext';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { addresses } from '../../services/accounts';
import { Button, Column, CountryPicker, ErrorNotice, TextField } from '../kit';

interface Props {
    /** The address to edit. Without one, the form adds a new one. */
    address?: Address;
    onSaved(address: Address): void;
    onCancel?(): void;
}

export function AddressForm({ address, onSaved, onCancel }: Props) {
    const user = useUser();
    const form = useForm({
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
        async onSubmit(values) {
            const saved = await (address ? addresses.update(address.id, values) : addresses.add(values));
            allowLeaving();
            onSaved(saved);
        }
    });
    const allowLeaving = useLeaveGuard(form.dirty);
    const { needsPostcode, needsRegion, postcodeLabel, regionLabel } = addressFormat(form.values.country);

    return (
        <Column>
            <CountryPicker label="Country" {...form.field('country')} />
            <TextField label="Full name" kind="name" autoComplete="name" {...form.field('name')} />
            <TextField label="Street and number" kind="name" autoComplete="address-line1" {...form.field('line1')} />
            <TextField
                label="Flat, unit or company"
                optional
                kind="name"
                autoComplete="address-line2"
                {...form.field('line2')}
            />
            <TextField label="Town or city" kind="name" {...form.field('city')} />
            <TextField label={regionLabel} optional={!needsRegion} kind="name" {...form.field('region')} />
            <TextField
                label={postcodeLabel}
                optional={!needsPostcode}
                kind="code"
                autoComplete="postal-code"
                {...form.field('postcode')}
            />
            <TextField label="Phone" optional kind="phone" hint="For the courier." {...form.field('phone')} />
            <ErrorNotice error={form.error} onRetry={form.submit} />
            <Column gap="sm">
                <Button label="Save address" needsServer busy={form.busy} onPress={form.submit} />
                {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
            </Column>
        </Column>
    );
}
