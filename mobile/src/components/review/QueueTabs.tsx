import { QUEUE_LABELS, type Queue, type QueueCounts } from '@vintage-parts/contract';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { joined, optionsOf } from '../../utils/text';
import { Text, Touch } from '../kit';

const QUEUES = optionsOf(QUEUE_LABELS);

interface Props {
    counts: QueueCounts | undefined;
    value: Queue;
    onChange(queue: Queue): void;
}

export function QueueTabs({ counts, value, onChange }: Props) {
    const styles = useStyles();
    return (
        <View role="tablist" aria-label="Queues" style={styles.tabs}>
            {QUEUES.map(({ value: queue, label }) => {
                const selected = queue === value;
                const count = counts?.queues[queue].count;
                return (
                    <Touch
                        key={queue}
                        role="tab"
                        label={joined([label, count !== undefined && `${count} waiting`], ', ')}
                        aria-selected={selected}
                        onPress={() => onChange(queue)}
                        style={[styles.tab, selected && styles.selected]}
                    >
                        <Text variant="title" color={selected ? 'brand' : count ? 'text' : 'muted'}>
                            {count?.toLocaleString('en') ?? '–'}
                        </Text>
                        <Text variant="caption" color={selected ? 'brand' : 'muted'}>
                            {label}
                        </Text>
                    </Touch>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles((colors) => ({
    tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
    tab: {
        flexGrow: 1,
        minHeight: SIZE.touch,
        alignItems: 'center',
        paddingVertical: SPACE.sm,
        paddingHorizontal: SPACE.xs,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.control,
        backgroundColor: colors.surface
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.brandTint }
}));
