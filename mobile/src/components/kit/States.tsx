import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, type Tone } from '../../constants/theme';
import type { Resource } from '../../hooks/useResource';
import { makeStyles, useColors } from '../../hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Column, Inline } from './Layout';
import type { Refreshable } from './Notice';
import { Icon, Text, type IconName } from './Text';

export interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    tone?: Tone;
    action?: ButtonProps | false;
    children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'brand', action, children }: EmptyStateProps) {
    const styles = useStyles();
    return (
        <Column style={styles.empty}>
            <View style={[styles.disc, { backgroundColor: useColors()[`${tone}Tint`] }]}>
                <Icon name={icon} color={tone} size={SIZE.iconLarge} />
            </View>
            <Column gap="sm">
                <Text role="heading" aria-level={2} variant="heading" center>
                    {title}
                </Text>
                {message && (
                    <Text color="muted" center>
                        {message}
                    </Text>
                )}
            </Column>
            {action && <Button {...action} />}
            {children}
        </Column>
    );
}

/** Placeholder cards, for while something loads. */
export function Skeleton({ cards = 4 }: { cards?: number }) {
    const styles = useStyles();
    return (
        <Column role="progressbar" aria-label="Loading" accessible gap="sm">
            {Array.from({ length: cards }, (_, index) => (
                <Card key={index} style={{ opacity: 1 - index / (cards + 1) }}>
                    <Inline gap="md">
                        <View style={styles.picture} />
                        <Column gap="sm" grow>
                            <View style={[styles.line, { width: '90%' }]} />
                            <View style={[styles.line, { width: '60%' }]} />
                            <View style={[styles.line, { width: '35%' }]} />
                        </Column>
                    </Inline>
                </Card>
            ))}
        </Column>
    );
}

/** What stands in for data that has not come: placeholders, or the failure with a retry. */
export function Pending({
    resource: { error, refresh, refreshing },
    cards
}: {
    resource: Refreshable;
    cards?: number;
}) {
    const navigation = useNavigation();
    if (!error) return <Skeleton cards={cards} />;
    if (!error.retryable) {
        const back = navigation.canGoBack() && { label: 'Back', onPress: navigation.goBack };
        return <EmptyState icon="help" tone="neutral" title="Not available" message={error.message} action={back} />;
    }
    const offline = error.code === 'offline';
    return (
        <EmptyState
            icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
            tone={offline ? 'warning' : 'danger'}
            title={offline ? 'No connection' : "Couldn't load this"}
            message={error.message}
            action={{ label: 'Try again', onPress: refresh, busy: refreshing }}
        />
    );
}

export interface LoadedProps<Data> {
    resource: Resource<Data>;
    children(data: Data): ReactNode;
}

/** A part of a screen that needs a record. */
export function Loaded<Data>({ resource, children }: LoadedProps<Data>) {
    return resource.data === undefined ? <Pending resource={resource} cards={1} /> : children(resource.data);
}

const useStyles = makeStyles((colors) => ({
    empty: { width: '100%', maxWidth: SIZE.dialog, alignSelf: 'center', padding: SPACE.md, paddingVertical: SPACE.xl },
    disc: { alignSelf: 'center', padding: SPACE.lg, borderRadius: RADIUS.pill },
    picture: { width: SIZE.thumbnail, aspectRatio: 1, borderRadius: RADIUS.control, backgroundColor: colors.sunken },
    line: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.sunken }
}));
