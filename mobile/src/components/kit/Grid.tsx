import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';

/** Fills its width with as many equal columns as keep each tile at least `tile` points wide. */
export function Grid({ tile, children }: { tile: number; children: ReactNode }) {
    const [columns, setColumns] = useState(3);
    const fit = (width: number) => width > 0 && setColumns(Math.max(1, Math.floor(width / (tile + SPACE.sm))));
    return (
        <View onLayout={({ nativeEvent }) => fit(nativeEvent.layout.width)} style={styles.grid}>
            {Children.map(
                children,
                (child) => child && <View style={[styles.cell, { width: `${99.9 / columns}%` }]}>{child}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
    cell: { padding: SPACE.xs }
});
