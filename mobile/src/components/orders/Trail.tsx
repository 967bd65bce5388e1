import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, type Tone } from '../../constants/theme';
import { makeStyles, useColors } from '../../hooks/useTheme';
import { Column, Icon, Inline, Text, TwoLines, type IconName } from '../kit';

export interface TrailStop {
    title: string;
    detail?: string | null;
    /** Marks a stop that has been reached. One without it is still to come. */
    mark?: { icon: IconName; tone: Tone };
    current?: boolean;
}

/** Stops down a vertical line. */
export function Trail({ label, stops }: { label: string; stops: TrailStop[] }) {
    const styles = useStyles();
    const colors = useColors();
    return (
        <View role="list" aria-label={label}>
            {stops.map(({ title, detail, mark, current }, index) => {
                const next = stops[index + 1];
                const fill = mark && { backgroundColor: colors[current ? mark.tone : (`${mark.tone}Tint` as const)] };
                return (
                    <Inline key={index} role="listitem" accessible gap="md" align="stretch">
                        <Column gap="none" align="center">
                            <View style={[styles.dot, fill ?? styles.ahead]}>
                                {mark && (
                                    <Icon
                                        name={mark.icon}
                                        color={current ? 'surface' : mark.tone}
                                        size={SIZE.iconSmall}
                                    />
                                )}
                            </View>
                            {next && <View style={[styles.line, next.mark && styles.travelled]} />}
                        </Column>
                        <Inline align="flex-start" grow style={[styles.words, next && styles.spaced]}>
                            <TwoLines detail={detail}>
                                <Text variant={current ? 'strong' : 'body'} color={mark ? 'text' : 'muted'}>
                                    {title}
                                </Text>
                            </TwoLines>
                        </Inline>
                    </Inline>
                );
            })}
        </View>
    );
}

const DOT = SPACE.lg + SPACE.xs;

const useStyles = makeStyles((colors) => ({
    dot: { width: DOT, height: DOT, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
    ahead: { borderWidth: 2, borderColor: colors.border },
    line: { flex: 1, width: 2, backgroundColor: colors.border },
    travelled: { backgroundColor: colors.outline },
    words: { paddingTop: 3 },
    spaced: { paddingBottom: SPACE.md }
}));
