import {
    CATEGORY_LABELS,
    CONDITION_LABELS,
    FEE_PERCENT,
    formatMoney,
    LIMITS,
    orderAmounts
} from '@vintage-parts/contract';
import type { ListingEditor } from '../../hooks/useListingEditor';
import { useMarketplace } from '../../hooks/useMarketplace';
import { readPrice, type ListingText } from '../../utils/listingForm';
import { readParcel } from '../../utils/parcelForm';
import { optionsOf } from '../../utils/text';
import { ChipChoice, FormStep, Inline, Picker, TextField } from '../kit';
import { UploadGrid } from '../uploads/UploadGrid';
import { CoverageNotice } from './CoverageNotice';
import { AlsoFitsRows, FitmentFields } from './FitmentFields';
import { ParcelFields } from './ParcelFields';

const CATEGORIES = optionsOf(CATEGORY_LABELS);
const CONDITIONS = optionsOf(CONDITION_LABELS);

function echoPrice(text: ListingText) {
    const { value, error } = readPrice(text);
    if (!value) return error ?? 'For one unit.';
    const withFee = formatMoney(orderAmounts(value, 1, 0).total_cents, text.currency);
    return `You receive ${formatMoney(value, text.currency)}. The buyer pays ${withFee}, plus shipping.`;
}

export function ListingFields({ editor: { form, photos } }: { editor: ListingEditor }) {
    const { currencies } = useMarketplace();
    const { values, errors, field, set } = form;
    const parcel = readParcel(values).complete;
    return (
        <>
            <FormStep number={1} title="Photos" advice="Show the actual part, with its markings and any damage.">
                <UploadGrid
                    ordered
                    uploads={photos}
                    label={`1 to ${LIMITS.listingPhotos} photos`}
                    error={errors.photo_paths}
                />
            </FormStep>
            <FormStep number={2} title="The part" advice="Leave out phone numbers, email addresses and links.">
                <TextField
                    label="Title"
                    kind="headline"
                    hint="What it is, as a buyer would search for it."
                    {...field('title')}
                />
                <Picker label="Category" options={CATEGORIES} {...field('category')} />
                <ChipChoice label="Condition" options={CONDITIONS} {...field('condition')} />
                <TextField label="Part number" optional kind="code" {...field('part_number')} />
                <TextField label="Description" optional multiline {...field('description')} />
            </FormStep>
            <FormStep number={3} title="What it fits" advice="Buyers find parts by make, model and year.">
                <FitmentFields value={values} errors={errors} onChange={set} />
                <AlsoFitsRows {...field('also_fits')} />
            </FormStep>
            <FormStep
                number={4}
                title="Price and stock"
                advice={`The buyer pays the ${FEE_PERCENT}% fee and the shipping.`}
            >
                <TextField
                    label="Price"
                    kind="decimal"
                    suffix={values.currency}
                    hint={echoPrice(values)}
                    {...field('price_cents')}
                />
                <Inline align="flex-start">
                    <Picker
                        grow
                        label="Currency"
                        options={currencies.map((code) => ({ value: code, label: code }))}
                        {...field('currency')}
                        // The same digits are another amount in another currency.
                        onChange={(currency) => set({ currency, price_cents: values.price_cents })}
                    />
                    <TextField grow label="Quantity" kind="whole" {...field('quantity')} />
                </Inline>
            </FormStep>
            <FormStep number={5} title="The parcel" advice="One unit, boxed with 5 cm of padding all round.">
                <ParcelFields form={form} />
                {parcel && <CoverageNotice parcel={parcel} />}
            </FormStep>
        </>
    );
}
