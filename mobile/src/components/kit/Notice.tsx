import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, type Tone } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import type { Resource } from '../../hooks/useResource';
import { makeStyles, useColors } from '../../hooks/useTheme';
import type { ApiError } from '../../services/ApiError';
import { Button, type ButtonProps } from './Button';
import { Column, Inline } from './Layout';
import { Icon, Text, type IconName } from './Text';

const ICONS: Record<Tone, IconName> = {
    brand: 'shield-checkmark',
    success: 'checkmark-circle',
    warning: 'warning',
    danger: 'alert-circle',
    info: 'information-circle',
    neutral: 'information-circle'
};

interface NoticeProps {
    message: string;
    title?: string;
    tone?: Tone;
    icon?: IconName;
    action?: ButtonProps | false;
}

export function Notice({ message, title, tone = 'info', icon = ICONS[tone], action }: NoticeProps) {
    const tint = { backgroundColor: useColors()[`${tone}Tint`] };
    return (
        <Inline role={tone === 'danger' ? 'alert' : undefined} align="flex-start" style={[useStyles().notice, tint]}>
            <Icon name={icon} color={tone} size={20} />
            <Column gap="xs" align="flex-start" grow>
                {title && (
                    <Text variant="label" color={tone}>
                        {title}
                    </Text>
                )}
                <Text variant="small" style={{ alignSelf: 'stretch' }}>
                    {message}
                </Text>
                {action && <Button compact {...action} />}
            </Column>
        </Inline>
    );
}

/** A command's or form's failure, if any. It offers `onRetry` only where trying again can help. */
export function ErrorNotice({ error, onRetry }: { error: ApiError | undefined; onRetry?(): unknown }) {
    if (!error) return null;
    const retry = error.retryable && onRetry && { label: 'Try again', onPress: onRetry };
    return <Notice tone="danger" message={error.message} action={retry} />;
}

export type Refreshable = Pick<Resource<unknown>, 'error' | 'refresh' | 'refreshing'>;

/** Says that what is showing is out of date. Offline, the banner already does. */
export function StaleNotice({ resource: { error, refresh, refreshing } }: { resource: Refreshable }) {
    if (!useOnline() || !error) return null;
    const retry = { label: 'Try again', onPress: refresh, busy: refreshing };
    return <Notice tone="warning" title="Couldn't refresh" message={error.message} action={retry} />;
}

export function OfflineBanner() {
    const styles = useStyles();
    if (useOnline()) return null;
    return (
        <View role="alert" style={styles.banner}>
            <Icon name="cloud-offline" color="warning" size={SIZE.iconSmall} />
            <Text variant="label" color="warning" style={{ flexShrink: 1 }}>
                You are offline. Reconnecting…
            </Text>
        </View>
    );
}

const useStyles = makeStyles((colors) => ({
    notice: { padding: SPACE.md, borderRadius: RADIUS.control },
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        padding: SPACE.sm,
        backgroundColor: colors.warningTint
    }
}));
