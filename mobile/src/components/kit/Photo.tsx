import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles } from '../../hooks/useTheme';
import { absoluteUrl } from '../../services/serverAddress';
import { Icon, type IconName } from './Text';

interface Props {
    /** From the API or from the device. */
    url: string | null | undefined;
    /** A smaller copy, which shows until `url` has loaded. */
    previewUrl?: string | null;
    /** Leave it out where the text beside the photo already names it. */
    label?: string;
    /** The side of the square, or as wide as its place. */
    size?: number | 'fill';
    /** Replaces the square of `size`. */
    style?: StyleProp<ViewStyle>;
    fit?: 'cover' | 'contain';
    /** Shows while there is no picture. */
    icon?: IconName;
}

export function Photo({
    url,
    previewUrl,
    label,
    size = SIZE.thumbnail,
    style,
    fit = 'cover',
    icon = 'image-outline'
}: Props) {
    const styles = useStyles();
    // A picture that failed gets another try when the connection changes.
    const attempt = `${url} ${useOnline()}`;
    const [failed, setFailed] = useState<string>();
    return (
        <View style={[styles.frame, style ?? (size === 'fill' ? styles.fill : { width: size, height: size })]}>
            {previewUrl && (
                <Image
                    source={{ uri: absoluteUrl(previewUrl) }}
                    aria-hidden
                    resizeMode={fit}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {url && failed !== attempt ? (
                <Image
                    source={{ uri: absoluteUrl(url) }}
                    alt={label}
                    aria-label={label}
                    aria-hidden={!label}
                    resizeMode={fit}
                    onError={() => setFailed(attempt)}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                !previewUrl && <Icon name={icon} color="outline" size={SIZE.icon + SPACE.sm} />
            )}
        </View>
    );
}

const useStyles = makeStyles((colors) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADIUS.control,
        backgroundColor: colors.sunken
    },
    fill: { width: '100%', aspectRatio: 1 }
}));
