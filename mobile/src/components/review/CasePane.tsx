import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { FormScroll, StaleNotice } from '../kit';
import type { FrameProps } from './CaseView';

/** The open case's frame, beside the queue. */
export function CasePane({ children, footer, resource }: FrameProps) {
    const styles = useStyles();
    return (
        <View style={styles.pane}>
            <FormScroll contentStyle={styles.content}>
                {resource && <StaleNotice resource={resource} />}
                {children}
            </FormScroll>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
    );
}

const useStyles = makeStyles((colors) => ({
    pane: {
        flex: 1,
        overflow: 'hidden',
        margin: SPACE.md,
        marginLeft: 0,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.card
    },
    content: { gap: SPACE.md, padding: SPACE.md },
    footer: {
        gap: SPACE.sm,
        padding: SPACE.md,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface
    }
}));
