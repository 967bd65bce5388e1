import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES, SIZE, type Colors } from '../constants/theme';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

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
