import type { TextStyle } from 'react-native';

const light = {
    background: '#FAF8F5',
    surface: '#FFFFFF',
    sunken: '#F1ECE5',
    /** The chosen segment, on its sunken track. */
    raised: '#FFFFFF',
    border: '#E6DFD5',
    outline: '#8F857A',
    text: '#1F1B18',
    muted: '#655C54',
    /** Filled buttons, under `onBrand` text. */
    primary: '#7A1F2B',
    header: '#7A1F2B',
    onBrand: '#FFFFFF',
    onBrandMuted: '#F0D9D6',
    /** Stars and badges, never small text. */
    brass: '#B8892D',
    // Each tone is a text colour, and reads on the page, on a card and on its own tint.
    brand: '#7A1F2B',
    success: '#1D6640',
    warning: '#7A5200',
    danger: '#B02418',
    info: '#1F5580',
    neutral: '#57504A',
    brandTint: '#F6E8E8',
    successTint: '#E3F1E8',
    warningTint: '#FAEFD4',
    dangerTint: '#FCE9E5',
    infoTint: '#E4EEF7',
    neutralTint: '#EEE9E2',
    scrim: 'rgba(20, 15, 12, 0.6)',
    /** Behind a full-size photo or the camera. */
    backdrop: '#000000'
};

export type Colors = typeof light;

const dark: Colors = {
    ...light,
    background: '#161311',
    surface: '#221E1B',
    sunken: '#2E2925',
    raised: '#4A423C',
    border: '#38322D',
    outline: '#857B71',
    text: '#F5F0EA',
    muted: '#B5ABA0',
    primary: '#A83545',
    header: '#4E151E',
    brass: '#D9AE52',
    brand: '#F2A3AB',
    success: '#86D3A5',
    warning: '#EBC56E',
    danger: '#FFA094',
    info: '#94C5F0',
    neutral: '#CBC2B8',
    brandTint: '#3D2024',
    successTint: '#1A3124',
    warningTint: '#382C12',
    dangerTint: '#40201B',
    infoTint: '#192C3D',
    neutralTint: '#332E29',
    scrim: 'rgba(0, 0, 0, 0.7)'
};

export const PALETTES = { light, dark };

export type ColorName = keyof Colors;
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const SPACE = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZE = {
    touch: 44,
    control: 50,
    iconSmall: 16,
    icon: 22,
    iconLarge: 40,
    thumbnail: 72,
    /** The least width of a photo in a grid: three fit a card on the smallest phone. */
    photo: 78,
    tile: 104,
    dialog: 440,
    readable: 720,
    /** The widest that content gets, and the window width from which two panes fit. */
    wide: 1200,
    twoPanes: 900
} as const;

export const TYPE = {
    display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
    title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
    heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
    strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
    body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
    label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
    small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
    caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' }
} as const satisfies Record<string, TextStyle>;

export const SHADOW = { card: '0 2px 8px rgba(31, 27, 24, 0.06)', raised: '0 6px 24px rgba(0, 0, 0, 0.22)' } as const;

export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;
