import type { Category, PackingGuide } from '@vintage-parts/contract';

/** A check's photos are stored in this order. */
export const CHECK_PHOTOS: PackingGuide['photos'] = [
    { key: 'front', label: 'Part, front', hint: 'Fill the frame, in good light.' },
    { key: 'back', label: 'Part, back', hint: 'Show any damage that the listing mentions.' },
    { key: 'left', label: 'Part, left side', hint: 'Keep the whole part in view.' },
    { key: 'right', label: 'Part, right side', hint: 'Keep the whole part in view.' },
    { key: 'top', label: 'Part, top', hint: 'Show threads, mounts and openings.' },
    { key: 'bottom', label: 'Part, underside', hint: 'Rust and repairs often hide here.' },
    { key: 'part_number', label: 'Part number, close up', hint: 'If it has none, show a casting or maker’s mark.' },
    { key: 'padding', label: 'Inner padding', hint: 'The part in its open box, with the padding around it.' },
    { key: 'sealed_box', label: 'Sealed box with label', hint: 'The address must be readable.' }
];

const POINTS: { key: string; label: string; only?: Category[] }[] = [
    { key: 'as_listed', label: 'This is the part in the listing, in the condition described' },
    { key: 'padding', label: 'There is at least 5 cm of padding on every side' },
    { key: 'no_metal_contact', label: 'No metal touches metal' },
    { key: 'no_tape_on_finish', label: 'No tape touches chrome or paint' },
    {
        key: 'fuel_drained',
        label: 'Any tank, carburettor or tap is drained and free of fuel vapour',
        only: ['fuel', 'engine', 'bodywork', 'other']
    },
    {
        key: 'oil_drained',
        label: 'Oil and other fluids are drained or sealed in',
        only: ['engine', 'transmission', 'suspension', 'brakes']
    },
    { key: 'no_wet_battery', label: 'There is no wet battery in the box', only: ['electrical', 'other'] },
    {
        key: 'no_asbestos',
        label: 'No brake, clutch or gasket part contains asbestos',
        only: ['brakes', 'wheels', 'transmission', 'engine', 'exhaust', 'fuel', 'other']
    },
    {
        key: 'glass_boxed_twice',
        label: 'Any glass is boxed twice',
        only: ['electrical', 'instruments', 'controls', 'bodywork', 'other']
    }
];

export const packingGuide = (category: Category): PackingGuide => ({
    photos: CHECK_PHOTOS,
    checklist: POINTS.filter(({ only }) => !only || only.includes(category)).map(({ key, label }) => ({ key, label }))
});
