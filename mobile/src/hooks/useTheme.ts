import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { PALETTES, SIZE, type Colors } from '../constants/theme';
import { createSignal } from '../utils/signal';

// The scheme is read once and then followed. With `useColorScheme`, a component that mounts while the system is
// switching makes Chromium drop the event, and the rest of the screen stays in the old colours.
let systemScheme = Appearance.getColorScheme();
const schemeChanges = createSignal();
Appearance.addChangeListener(({ colorScheme }) => {
    systemScheme = colorScheme;
    schemeChanges.emit();
});

export const useScheme = () =>
    useSyncExternalStore(schemeChanges.subscribe, () => (systemScheme === 'dark' ? 'dark' : 'light'));

export const useColors = (): Colors => PALETTES[useScheme()];

/** Builds a style sheet once for each colour scheme, and returns the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
    const sheets = { light: StyleSheet.create(build(PALETTES.light)), dark: StyleSheet.create(build(PALETTES.dark)) };
    return function useStyles() {
        return sheets[useScheme()];
    };
}

/** Whether the window has room for two panes side by side. */
export const useIsWide = () => useWindowDimensions().width >= SIZE.twoPanes;

/** The room on each side of content that is centred and at most this wide. */
export const useGutter = (width: number = SIZE.readable) => Math.max(0, (useWindowDimensions().width - width) / 2);
