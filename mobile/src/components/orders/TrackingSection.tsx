import type { TrackingEvent } from '@vintage-parts/contract';
import { useOnline } from '../../hooks/useOnline';
import type { Resource } from '../../hooks/useResource';
import { Card, Column, Divider, Notice, Section, Spinner, Text } from '../kit';
import { TrackingEvents } from './TrackingEvents';

interface Props {
    carrier: string;
    number: string;
    events: Resource<TrackingEvent[]>;
}

export function TrackingSection({ carrier, number, events: { data, error, refresh, refreshing } }: Props) {
    const stale = !useOnline() || error;
    return (
        <Section title="Tracking">
            <Card gap="md">
                <Column gap="none">
                    <Text variant="small" color="muted">
                        {carrier}
                    </Text>
                    <Text variant="strong" selectable>
                        {number}
                    </Text>
                </Column>
                <Divider />
                {stale && (
                    <Notice
                        tone="warning"
                        title="Couldn't refresh the tracking"
                        message={data ? 'These are the last known events.' : (error?.message ?? 'You are offline.')}
                        action={{
                            label: 'Try again',
                            spokenLabel: 'Refresh the tracking',

                            busy: refreshing,
                            onPress: refresh
                        }}
                    />
                )}
                {data ? <TrackingEvents events={data} /> : !stale && <Spinner label="Loading the tracking" />}
            </Card>
        </Section>
    );
}
