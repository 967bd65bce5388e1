import { formatParcel, formatWeight, type FieldErrors } from '@vintage-parts/contract';
import { Platform } from 'react-native';
import { readParcel, type ParcelText } from '../../utils/parcelForm';
import { Field, Inline, TextField } from '../kit';

interface Props {
    form: { values: ParcelText; errors: FieldErrors; set(patch: Partial<ParcelText>): void };
}

// A decimal keypad has no letters, and "450 g" or "8 in" needs them.
const WITH_UNITS = {
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
    autoCapitalize: 'none',
    autoCorrect: false
} as const;

const hasUnit = (typed: string) => /[a-z"”]/i.test(typed);

/** A box's weight and sides in the units people use, with what was understood under them. */
export function ParcelFields({ form: { values, errors, set } }: Props) {
    const { parcel, complete } = readParcel(values);
    const field = (name: keyof ParcelText, label: string, unit: string) => ({
        ...WITH_UNITS,
        label,
        value: values[name],
        suffix: hasUnit(values[name]) ? undefined : unit,
        onChange: (text: string) => set({ [name]: text })
    });
    const sides = [
        ['length_mm', 'Length'],
        ['width_mm', 'Width'],
        ['height_mm', 'Height']
    ] as const;
    const faulty = sides.filter(([name]) => errors[name]);
    const sideError = faulty[0] && `${faulty.map(([, label]) => label).join(', ')}: ${errors[faulty[0][0]]}`;

    return (
        <>
            <TextField
                {...field('weight_g', 'Weight', 'kg')}
                error={errors.weight_g}
                hint={parcel.weight_g ? `That is ${formatWeight(parcel.weight_g)}.` : 'In kg, or type g, lb or oz.'}
            />
            {/* Three columns are too narrow for a sentence each, so they share one. */}
            <Field
                error={sideError}
                hint={complete ? `The parcel is ${formatParcel(complete)}.` : 'In cm, or type mm or in.'}
            >
                <Inline align="flex-start">
                    {sides.map(([name, label]) => (
                        <TextField key={name} grow {...field(name, label, 'cm')} />
                    ))}
                </Inline>
            </Field>
        </>
    );
}
