import { CATEGORY_LABELS, CONDITION_LABELS, hasErrors, SORT_LABELS, type SearchFilters } from '@vintage-parts/contract';
import { useForm } from '../../hooks/useForm';
import { useMarketplace } from '../../hooks/useMarketplace';
import { filtersToForm, readFilterForm } from '../../utils/filters';
import { optionsOf } from '../../utils/text';
import { Button, ChipChoice, Column, CountryPicker, Inline, Notice, Picker, TextField } from '../kit';
import { DragSheet } from './DragSheet';
import { SheetInput } from './SheetInput';
import { SuggestField } from './SuggestField';

const CATEGORIES = [{ value: undefined, label: 'Any category' }, ...optionsOf(CATEGORY_LABELS)];
const CONDITIONS = [{ value: undefined, label: 'Any' }, ...optionsOf(CONDITION_LABELS)];

interface Props {
    filters: SearchFilters;
    /** Closes the sheet, with the filters that now hold. */
    onDone(filters: SearchFilters): void;
}

export function FilterSheet({ filters, onDone }: Props) {
    const { currencies, ownCurrency } = useMarketplace();
    const form = useForm({
        initial: filtersToForm(filters, ownCurrency),
        validate: (values) => readFilterForm(values, currencies).errors,
        onSubmit: async () => close()
    });

    // Dragging the sheet away keeps what was chosen too, all but a value that cannot be read.
    function close() {
        const faulty = Object.keys(readFilterForm(form.values, currencies).errors);
        const usable = { ...form.values, ...Object.fromEntries(faulty.map((name) => [name, ''])) };
        onDone({ ...readFilterForm(usable, currencies).filters, q: filters.q });
    }

    const year = { kind: 'whole', maxLength: 4, placeholder: 'Any', grow: true, Input: SheetInput } as const;
    const price = {
        kind: 'decimal',
        placeholder: 'Any',
        suffix: form.values.currency,
        grow: true,
        Input: SheetInput
    } as const;
    const footer = (
        <>
            {hasErrors(form.errors) && (
                <Notice
                    tone="danger"
                    message={`Check the ${Object.keys(form.errors)[0]?.startsWith('year') ? 'years' : 'prices'}.`}
                />
            )}
            <Inline>
                <Button label="Reset" variant="secondary" onPress={() => form.reset(filtersToForm({}, ownCurrency))} />
                <Button label="Show results" grow onPress={form.submit} />
            </Inline>
        </>
    );

    return (
        <DragSheet title="Filter and sort" onClose={close} footer={footer}>
            <ChipChoice label="Sort" options={optionsOf(SORT_LABELS)} {...form.field('sort')} />
            <Column gap="sm">
                <SuggestField label="Make" field="make" {...form.field('make')} />
                <SuggestField label="Model" field="model" make={form.values.make} {...form.field('model')} />
                <Inline align="flex-start">
                    <TextField label="Year from" {...year} {...form.field('year_from')} />
                    <TextField label="Year to" {...year} {...form.field('year_to')} />
                </Inline>
            </Column>
            <Picker label="Category" options={CATEGORIES} {...form.field('category')} />
            <ChipChoice label="Condition" options={CONDITIONS} {...form.field('condition')} />
            <Inline align="flex-start">
                <TextField label="Price from" {...price} {...form.field('price_min_cents')} />
                <TextField label="Price to" {...price} {...form.field('price_max_cents')} />
            </Inline>
            <Picker
                label="Currency"
                hint="Parts priced in other currencies are converted to compare."
                options={currencies.map((code) => ({ value: code, label: code }))}
                {...form.field('currency')}
            />
            <CountryPicker label="Seller country" anyLabel="Anywhere" {...form.field('seller_country')} />
        </DragSheet>
    );
}
