import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import type { PhotoSlot } from '../../hooks/useCheckPhotos';
import { useColors } from '../../hooks/useTheme';
import { Button, Field, Grid, Icon, Notice, Photo, Text, Touch } from '../kit';
import { CheckCamera } from './CheckCamera';

interface Props {
    slots: PhotoSlot[];
    error?: string;
    onTaken(key: string, uri: string): void;
}

/** A tile for each required photo. The camera goes from one missing photo to the next. */
export function CheckPhotos({ slots, error, onTaken }: Props) {
    const [aimedAt, setAimedAt] = useState<string>();
    const index = slots.findIndex(({ key }) => key === aimedAt);
    const current = slots[index];
    const missing = slots.filter(({ uri }) => !uri);
    const failed = slots.find((slot) => slot.error);

    function keep(slot: PhotoSlot, uri: string) {
        onTaken(slot.key, uri);
        // A retake is one photo, and ends there.
        setAimedAt(slot.uri ? undefined : slots.slice(index + 1).find((next) => !next.uri)?.key);
    }

    return (
        <>
            <Field
                error={error}
                hint={`${slots.length - missing.length} of ${slots.length} taken.${missing.length < slots.length ? ' Tap a photo to retake it.' : ''}`}
            >
                <Grid tile={SIZE.photo}>
                    {slots.map((slot) => (
                        <Tile key={slot.key} slot={slot} onPress={() => setAimedAt(slot.key)} />
                    ))}
                </Grid>
            </Field>
            {failed?.error && (
                <Notice
                    tone="warning"
                    title={`Not sent yet: ${failed.label}`}
                    message={
                        failed.error.retryable
                            ? 'It is kept on this device, and is sent again when you submit.'
                            : `${failed.error.message} Retake it.`
                    }
                />
            )}
            {missing.length > 0 && (
                <Button
                    label="Open the camera"
                    icon="camera-outline"
                    variant="secondary"
                    compact
                    onPress={() => setAimedAt(missing[0]?.key)}
                />
            )}
            {current && (
                <CheckCamera
                    subject={current}
                    position={`${index + 1} of ${slots.length}`}
                    onTaken={(uri) => keep(current, uri)}
                    onClose={() => setAimedAt(undefined)}
                />
            )}
        </>
    );
}

function Tile({ slot: { label, uri, error }, onPress }: { slot: PhotoSlot; onPress(): void }) {
    const backgroundColor = useColors().surface;
    return (
        <Touch label={`${uri ? 'Retake' : 'Take'} photo: ${label}`} onPress={onPress} style={styles.tile}>
            <Photo url={uri} icon="camera-outline" size="fill" />
            <Text variant="caption" color={uri ? 'text' : 'muted'}>
                {label}
            </Text>
            {uri && (
                <View style={[styles.mark, { backgroundColor }]}>
                    <Icon name={error ? 'alert-circle' : 'checkmark-circle'} color={error ? 'warning' : 'success'} />
                </View>
            )}
        </Touch>
    );
}

const styles = StyleSheet.create({
    tile: { gap: SPACE.xs },
    mark: { position: 'absolute', top: SPACE.xs, right: SPACE.xs, borderRadius: RADIUS.pill }
});
