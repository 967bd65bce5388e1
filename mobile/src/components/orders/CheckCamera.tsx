import { CameraView, useCameraPermissions } from 'expo-camera';
import * as Linking from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { AppState, Platform, ScrollView, View } from 'react-native';
import { OPACITY, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useCommand } from '../../hooks/useCommand';
import { makeStyles } from '../../hooks/useTheme';
import { Column, EmptyState, FullScreen, IconButton, Inline, Notice, Text, Touch } from '../kit';

interface Props {
    subject: { label: string; hint: string };
    /** "3 of 9". */
    position: string;
    onTaken(uri: string): void;
    onClose(): void;
}

/** The camera, with what to photograph. Render it only while it is open: opening asks for the permission. */
export function CheckCamera({ subject, position, onTaken, onClose }: Props) {
    const styles = useStyles();

    const [permission, ask, reread] = useCameraPermissions({ get: false });
    const [broken, setBroken] = useState(false);
    const awaitingSettings = permission?.granted === false;

    useEffect(() => void ask(), [ask]);
    useEffect(() => {
        if (!awaitingSettings) return;
        const back = AppState.addEventListener('change', (state) => state === 'active' && void reread());
        return () => back.remove();
    }, [awaitingSettings, reread]);

    return (
        <FullScreen label="Camera" onClose={onClose}>
            <Inline style={styles.bar}>
                <Column gap="none" grow aria-live="polite">
                    <Text variant="caption" color="onBrand">{`Photo ${position}`}</Text>
                    <Text role="heading" aria-level={2} variant="heading" color="onBrand">
                        {subject.label}
                    </Text>
                </Column>
                <IconButton label="Close the camera" icon="close" color="onBrand" onPress={onClose} />
            </Inline>
            {(awaitingSettings || broken) && (
                <ScrollView style={styles.page}>
                    {broken ? (
                        <EmptyState
                            icon="camera-outline"
                            tone="danger"
                            title="The camera did not start"
                            message="Close any other app that is using it."
                            action={{ label: 'Try again', onPress: () => setBroken(false) }}
                        />
                    ) : (
                        <PermissionNeeded onAsk={ask} />
                    )}
                </ScrollView>
            )}
            {permission?.granted && !broken && (
                <Viewfinder hint={subject.hint} onTaken={onTaken} onBroken={() => setBroken(true)} />
            )}
        </FullScreen>
    );
}

const WHY =
    'The check’s photos must be taken now, so that they show this very part and box. They protect you in a dispute.';

function PermissionNeeded({ onAsk }: { onAsk(): unknown }) {
    // A page cannot open its browser's settings.
    const way =
        Platform.OS === 'web'
            ? {
                  advice: 'Allow the camera in your browser’s settings for this site, beside its address.',
                  label: 'Try again',
                  onPress: onAsk
              }
            : {
                  advice: 'Allow the camera in Settings, then come back.',
                  label: 'Open settings',
                  onPress: Linking.openSettings
              };
    const { advice, ...action } = way;
    return (
        <EmptyState icon="camera-outline" title="Camera access is off" message={`${WHY} ${advice}`} action={action} />
    );
}

function Viewfinder({ hint, onTaken, onBroken }: Pick<Props, 'onTaken'> & { hint: string; onBroken(): void }) {
    const styles = useStyles();
    const camera = useRef<CameraView>(null);
    const [ready, setReady] = useState(false);
    const shoot = useCommand(async () => {
        const picture = await camera.current?.takePictureAsync({ quality: 0.7, imageType: 'jpg' });
        if (picture) onTaken(picture.uri);
    });
    const disabled = !ready || shoot.busy;
    return (
        <>
            <CameraView
                ref={camera}
                facing="back"
                onCameraReady={() => setReady(true)}
                onMountError={onBroken}
                style={styles.frame}
            />
            <Column style={styles.controls}>
                {shoot.error && <Notice tone="danger" message="The photo was not taken. Try again." />}
                <Text color="onBrand" center>
                    {hint}
                </Text>
                <Touch
                    label="Take photo"
                    disabled={disabled}
                    onPress={shoot.run}
                    style={[styles.shutter, disabled && styles.disabled]}
                >
                    <View style={styles.shutterFace} />
                </Touch>
            </Column>
        </>
    );
}

const useStyles = makeStyles((colors) => ({
    frame: { flex: 1, backgroundColor: colors.backdrop },
    page: { backgroundColor: colors.background },
    bar: { padding: SPACE.sm, paddingLeft: SPACE.md },
    controls: { padding: SPACE.md },
    shutter: {
        alignSelf: 'center',
        width: SIZE.thumbnail,
        height: SIZE.thumbnail,
        padding: SPACE.xs,
        borderWidth: 3,
        borderColor: colors.onBrand,
        borderRadius: RADIUS.pill
    },
    shutterFace: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.onBrand },
    disabled: { opacity: OPACITY.disabled }
}));
