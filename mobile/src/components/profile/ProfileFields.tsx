import type { ProfileInput } from '@vintage-parts/contract';
import { CountryPicker, TextField } from '../kit';

interface Props {
    field(name: keyof ProfileInput): { value: string; error?: string; onChange(value: string): void };
}

export function ProfileFields({ field }: Props) {
    return (
        <>
            <TextField label="Your name" kind="name" autoComplete="name" {...field('display_name')} />
            <CountryPicker
                label="Country"
                hint="For shipping estimates and prices in your currency."
                {...field('country')}
            />
        </>
    );
}
