import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 3000;

function serverAddress(): string {
    if (Platform.OS === 'web') return window.location.origin;
    // In Expo Go, the app's own links name the machine that serves it.
    const address = process.env.EXPO_PUBLIC_API_URL;
    return address || `http://${new URL(Linking.createURL('/')).hostname || 'localhost'}:${DEVELOPMENT_PORT}`;
}

/** Makes a URL from the API absolute. Those of local files are left as they are. */
export const absoluteUrl = (url: string): string =>
    url.startsWith('/') ? serverAddress().replace(/\/$/, '') + url : url;
