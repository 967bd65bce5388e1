import { Linking } from 'react-native';
import { absoluteUrl } from './serverAddress';

/** Opens a document, a label or a gateway's page outside the app. In a browser that is a new tab. */
export const openOutside = (url: string) => void Linking.openURL(absoluteUrl(url));
