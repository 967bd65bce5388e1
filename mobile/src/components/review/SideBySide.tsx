import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../constants/theme';
import { Column, Inline } from '../kit';

/** Two things to compare: beside each other where both fit, otherwise one above the other. */
export function SideBySide({ first, second }: { first: ReactNode; second: ReactNode }) {
    return (
        <Inline wrap gap="md" align="flex-start">
            <Column style={styles.side}>{first}</Column>
            <Column style={styles.side}>{second}</Column>
        </Inline>
    );
}

const styles = StyleSheet.create({ side: { flexGrow: 1, flexShrink: 1, flexBasis: 3 * SIZE.tile } });
