import { addressFormat } from '@vintage-parts/contract';
import type { useAddressForm } from '../../hooks/useAddressForm';
import { CountryPicker, TextField } from '../kit';

export function AddressFields({ form }: { form: ReturnType<typeof useAddressForm> }) {
    const { needsPostcode, needsRegion, postcodeLabel, regionLabel } = addressFormat(form.values.country);
    return (
        <>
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
        </>
    );
}
