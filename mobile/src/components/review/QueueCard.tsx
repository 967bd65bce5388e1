import { HOUR_MS, type QueueItem, type Timestamp } from '@vintage-parts/contract';
import type { Tone } from '../../constants/theme';
import { timeAgo } from '../../utils/dates';
import { joined } from '../../utils/text';
import { formatTimeLeft } from '../../utils/timeLeft';
import { Card, Column, Inline, Photo, StatusChip, Text } from '../kit';
import { FLAG_LABELS } from './ListingEvidence';

const URGENT_HOURS = 24;

function marksOf(item: QueueItem, now: Timestamp) {
    const marks: { label: string; tone: Tone }[] = [];
    if (item.overdue) marks.push({ label: 'Overdue', tone: 'danger' });
    else if (item.escalated) marks.push({ label: 'Escalated', tone: 'danger' });
    if (item.due_at && item.due_at > now) {
        const urgent = Date.parse(item.due_at) - Date.parse(now) < URGENT_HOURS * HOUR_MS;
        const left = formatTimeLeft(item.due_at, now);
        marks.push({
            label: `${left} left to ${item.queue === 'checks' ? 'ship' : 'decide'}`,
            tone: urgent ? 'danger' : 'neutral'
        });
    }
    if (item.second_look) marks.push({ label: 'Second look', tone: 'info' });
    item.flags?.forEach(({ kind }) => marks.push({ label: FLAG_LABELS[kind], tone: 'warning' }));
    return marks;
}

interface Props {
    item: QueueItem;
    now: Timestamp;
    selected: boolean;
    onPress(): void;
}

export function QueueCard({ item, now, selected, onPress }: Props) {
    const marks = marksOf(item, now);
    const waiting = `Came in ${timeAgo(item.waiting_since, now)}`;
    const label = joined([item.title, item.subtitle, waiting, ...marks.map((mark) => mark.label)], ', ');
    return (
        <Card label={label} selected={selected} onPress={onPress}>
            <Inline gap="md" align="flex-start">
                <Photo url={item.photo_url} icon={item.queue === 'applications' ? 'storefront-outline' : undefined} />
                <Column gap="none" grow>
                    <Text variant="strong" numberOfLines={2}>
                        {item.title}
                    </Text>
                    <Text variant="small" color="muted" numberOfLines={2}>
                        {item.subtitle}
                    </Text>
                    <Text variant="small" color="muted">
                        {waiting}
                    </Text>
                </Column>
            </Inline>
            {marks.length > 0 && (
                <Inline wrap gap="xs">
                    {marks.map((mark) => (
                        <StatusChip key={mark.label} {...mark} />
                    ))}
                </Inline>
            )}
        </Card>
    );
}
