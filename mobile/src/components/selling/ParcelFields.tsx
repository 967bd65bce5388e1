import { formatWeight, lengthToText, type FieldErrors } from '@vintage-parts/contract';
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

/** Pounds seldom make a round number of grams, and "1.36 kg" is easier to check than "1361 g". */
function echoWeight(grams: number) {
    const rounded = grams < 1000 ? grams : Math.round(grams / 10) * 10;
    return `That is ${rounded === grams ? '' : 'about '}${formatWeight(rounded)}.`;
}

/** A box's weight and sides in the units people use, with what was understood under them. */
export function ParcelFields({ form: { values, errors, set } }: Props) {
    const { parcel } = readParcel(values);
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
    const lengths = sides.flatMap(([name]) => parcel[name] ?? []);
    const faulty = sides.filter(([name]) => errors[name]);
    const sideError = faulty[0] && `${faulty.map(([, label]) => label).join(', ')}: ${errors[faulty[0][0]]}`;

    return (
        <>
            <TextField
                {...field('weight_g', 'Weight', 'kg')}
                error={errors.weight_g}
                hint={parcel.weight_g ? echoWeight(parcel.weight_g) : 'In kg, or type g, lb or oz.'}
            />
            {/* Three columns are too narrow for a sentence each, so they share one. */}
            <Field
                error={sideError}
                hint={
                    lengths.length === sides.length
                        ? `That is ${lengths.map(lengthToText).join(' × ')} cm.`
                        : 'In cm, or type mm or in.'
                }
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
