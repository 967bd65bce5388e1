import { Platform, View } from 'react-native';
import { OPACITY, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles } from '../../hooks/useTheme';
import type { Upload, Uploads } from '../../hooks/useUploads';
import { Field, Grid, Icon, IconButton, Notice, Photo, StatusChip, Text, Touch, type FieldProps } from '../kit';

interface Props extends FieldProps {
    uploads: Uploads;
    /** Marks the first photo as the cover, and lets the others be moved forward. */
    ordered?: boolean;
}

/** The files of a `useUploads`, with their progress, failures and a tile that adds more. */
export function UploadGrid({ uploads, ordered, ...field }: Props) {
    const styles = useStyles();
    const online = useOnline();
    const { items, noun, max } = uploads;
    return (
        <Field {...field}>
            <Grid tile={SIZE.tile - SPACE.sm}>
                {items.map((item, index) => (
                    <Tile key={item.id} {...{ item, index, uploads, ordered }} />
                ))}
                {items.length < max && (
                    <Touch
                        label={`Add ${noun}s`}
                        onPress={uploads.pick}
                        disabled={!online}
                        style={[styles.add, !online && styles.disabled]}
                    >
                        <Icon name={noun === 'photo' ? 'images-outline' : 'document-attach-outline'} color="brand" />
                        <Text variant="caption" color="brand" center>{`Add ${noun}s`}</Text>
                        <Text variant="caption" color="muted">{`${items.length} of ${max}`}</Text>
                    </Touch>
                )}
            </Grid>
            {uploads.notice && <Notice tone="warning" message={uploads.notice} />}
            {items.map(
                (item, index) =>
                    item.error && (
                        <Notice
                            key={item.id}
                            tone="danger"
                            title={`${item.local?.name} was not uploaded`}
                            message={item.error.message}
                            action={{
                                label: 'Retry',
                                spokenLabel: `Retry ${noun} ${index + 1}`,
                                onPress: () => uploads.retry(item)
                            }}
                        />
                    )
            )}
        </Field>
    );
}

function Tile({ item, index, uploads, ordered }: { item: Upload; index: number } & Pick<Props, 'uploads' | 'ordered'>) {
    const styles = useStyles();
    const { local, stored, error, progress } = item;
    const name = `${uploads.noun} ${index + 1}`;
    const isPhoto = local ? local.type.startsWith('image/') : Boolean(stored?.thumbnail_url);
    // A browser decodes a picture at its full size, and a vast one freezes the page. So it waits for the thumbnail.
    const preview = local && isPhoto && Platform.OS !== 'web' ? local.uri : stored?.thumbnail_url;
    const percent = Math.round(progress * 100);
    return (
        <View>
            <Photo url={preview} label={name} size="fill" icon={isPhoto ? 'image-outline' : 'document-text-outline'} />
            <View style={[styles.corner, { top: 0, right: 0 }]}>
                <View style={styles.disc} />
                <IconButton
                    label={`Remove ${name}`}
                    icon="close"
                    color="onBrand"
                    onPress={() => uploads.remove(item)}
                />
            </View>
            {ordered && stored && index > 0 && (
                <View style={[styles.corner, { bottom: 0, left: 0 }]}>
                    <View style={styles.disc} />
                    <IconButton
                        label={`Move ${name} earlier`}
                        icon="arrow-back"
                        color="onBrand"
                        onPress={() => uploads.move(index, index - 1)}
                    />
                </View>
            )}
            <View style={styles.status}>
                {error && <StatusChip label="Failed" tone="danger" />}
                {ordered && stored && index === 0 && <StatusChip label="Cover" tone="brand" />}
                {stored && !preview && local && (
                    <Text variant="caption" color="muted" numberOfLines={1} center>
                        {local.name}
                    </Text>
                )}
                {!stored && !error && (
                    <View
                        accessible
                        role="progressbar"
                        aria-label={`Uploading ${name}`}
                        aria-valuenow={percent}
                        style={styles.track}
                    >
                        <View style={[styles.progress, { width: `${Math.max(percent, 8)}%` }]} />
                    </View>
                )}
            </View>
        </View>
    );
}

const useStyles = makeStyles((colors) => ({
    add: {
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.outline,
        borderRadius: RADIUS.control
    },
    disabled: { opacity: OPACITY.disabled },
    corner: { position: 'absolute' },
    disc: { position: 'absolute', inset: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: colors.scrim },
    status: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, bottom: SPACE.sm, pointerEvents: 'none' },
    track: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
    progress: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.brand }
}));
