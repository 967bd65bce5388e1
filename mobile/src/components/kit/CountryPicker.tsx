import { COUNTRY_NAMES } from '@vintage-parts/contract';
import { optionsOf } from '../../utils/text';
import { Picker, type PickerProps } from './Picker';

const OTHER_NAMES: Record<string, string> = {
    GB: 'UK,Great Britain,England,Scotland,Wales,Northern Ireland',
    US: 'USA,America',
    NL: 'Holland',
    DE: 'Deutschland',
    CZ: 'Czech Republic',
    AE: 'UAE',
    TR: 'Turkey'
};

const COUNTRIES = optionsOf(COUNTRY_NAMES).map((country) => ({ ...country, alsoKnownAs: OTHER_NAMES[country.value] }));

/** `anyLabel` adds a first option whose value is the empty string. */
export function CountryPicker({ anyLabel, ...props }: Omit<PickerProps<string>, 'options'> & { anyLabel?: string }) {
    const options = anyLabel ? [{ value: '', label: anyLabel }, ...COUNTRIES] : COUNTRIES;
    return <Picker placeholder="Choose a country" options={options} {...props} />;
}
