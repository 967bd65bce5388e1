import type { Queue, QueueCounts } from '@vintage-parts/contract';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, List, Screen, Text } from '../../components/kit';
import { CasePane } from '../../components/review/CasePane';
import { CaseView } from '../../components/review/CaseView';
import { QueueCard } from '../../components/review/QueueCard';
import { QueueTabs } from '../../components/review/QueueTabs';
import { SIZE } from '../../constants/theme';
import { usePagedList } from '../../hooks/usePagedList';
import { useQueueCounts } from '../../hooks/useQueueCounts';
import { useIsWide } from '../../hooks/useTheme';
import type { TabProps } from '../../navigation/types';
import { review } from '../../services/review';
import { timeAgo } from '../../utils/dates';

const POLL_MS = 60_000;
const BY_URGENCY: Queue[] = ['disputes', 'checks', 'listings', 'applications'];

function describeWait(counts: QueueCounts | undefined, queue: Queue) {
    const oldest = counts?.queues[queue].oldest;
    if (!oldest) return null;
    const order = queue === 'checks' || queue === 'disputes' ? 'Most urgent first' : 'Oldest first';
    return `${order}. The oldest came in ${timeAgo(oldest, counts.server_time)}.`;
}

export function ReviewScreen({ navigation, route }: TabProps<'Review'>) {
    const wide = useIsWide();
    const { counts, reload: reloadCounts } = useQueueCounts();
    // It opens on the most urgent queue that has work, once the counts are known, and does not follow them afterwards.
    const [startingQueue, setStartingQueue] = useState<Queue>();
    if (counts && !startingQueue)
        setStartingQueue(BY_URGENCY.find((name) => counts.queues[name].count) ?? 'applications');
    const queue = BY_URGENCY.find((name) => name === route.params?.queue) ?? startingQueue ?? 'applications';
    const list = usePagedList(`queue ${queue}`, (cursor) => review.queue(queue, cursor), { pollMs: POLL_MS });

    // The open case stays put when the queue reloads. Only a tap, a decision or a change of queue moves it.
    const [chosen, setChosen] = useState<{ queue: Queue; id: string | undefined }>();
    const first = list.items?.[0]?.id;
    if (wide && first && chosen?.queue !== queue) setChosen({ queue, id: first });
    const openId = wide && chosen?.queue === queue ? chosen.id : undefined;

    useLayoutEffect(() => {
        const openLog = () => navigation.navigate('Decisions');
        navigation.setOptions({
            headerRight: () => (
                <IconButton label="Log of decisions" icon="reader-outline" color="onBrand" onPress={openLog} />
            )
        });
    }, [navigation]);

    const reload = () => void Promise.all([list.reload(), reloadCounts()]);
    const wait = list.items?.length !== 0 && describeWait(counts, queue);

    return (
        <Screen scroll={false} wide={wide}>
            <View style={styles.panes}>
                <View style={wide ? styles.sidebar : styles.whole}>
                    <QueueTabs
                        counts={counts}
                        value={queue}
                        onChange={(next) => {
                            navigation.setParams({ queue: next });
                            void reloadCounts();
                        }}
                    />
                    <List
                        list={{ ...list, refresh: () => reloadCounts().then(list.refresh) }}
                        subject={queue}
                        header={
                            wait ? (
                                <Text variant="small" color="muted">
                                    {wait}
                                </Text>
                            ) : null
                        }
                        empty={{
                            icon: 'checkmark-done',
                            tone: 'success',
                            title: `No ${queue} are waiting`,
                            message: 'New ones appear here as they come in.'
                        }}
                        renderItem={(item) => (
                            <QueueCard
                                item={item}
                                now={list.firstPage?.server_time ?? item.waiting_since}
                                selected={item.id === openId}
                                onPress={() =>
                                    wide
                                        ? setChosen({ queue, id: item.id })
                                        : navigation.navigate('ReviewCase', { queue, id: item.id })
                                }
                            />
                        )}
                    />
                </View>
                {wide &&
                    (openId ? (
                        <CaseView
                            key={openId}
                            queue={queue}
                            id={openId}
                            Frame={CasePane}
                            onRevoked={reload}
                            onNext={(id) => {
                                // A slow reply must not pull the reviewer away from another case.
                                setChosen((current) => (current?.id === openId ? { queue, id } : current));
                                reload();
                            }}
                        />
                    ) : (
                        <CasePane>
                            <EmptyState
                                icon="file-tray-outline"
                                tone="neutral"
                                title="No case is open"
                                message="Choose one from a queue."
                            />
                        </CasePane>
                    ))}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    whole: { flex: 1 },
    sidebar: { width: SIZE.wide / 3 }
});
