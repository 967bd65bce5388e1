import { AppState } from 'react-native';

const freshDevice = () => ({
    keychain: new Map(),
    /** What the next picker returns: file URIs from `deviceFile`. When empty, it returns one photo. */
    picked: [],
    cameraAllowed: true,
    settingsOpened: 0,
    /** Notifications shown at once, and those scheduled for later. */
    shown: [],
    scheduled: [],
    tapListeners: new Set()
});

/** The state of the phone's fake modules. Each test starts with a new phone. */
export const device = freshDevice();

export const resetDevice = () => Object.assign(device, freshDevice());

export const files = new Map();

/** Puts a file on the phone, as the asset that a picker would return. */
export function deviceFile(bytes, name = 'photo.jpg', mimeType = 'image/jpeg') {
    const uri = `file:///device/${files.size}/${name}`;
    files.set(uri, bytes);
    return { uri, name, fileName: name, mimeType, size: bytes.length, fileSize: bytes.length };
}

/** A JPEG unlike any other. */
export async function devicePhoto() {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const picture = require('sharp')({ create: { width: 64, height: 48, channels: 3, background: 'grey', noise } });
    return deviceFile(await picture.jpeg().toBuffer());
}

export async function pick() {
    const assets = device.picked.length ? device.picked.splice(0) : [await devicePhoto()];
    return { canceled: false, assets };
}

export const appStateListeners = new Set();

export function fakeAppState() {
    AppState.currentState = 'active';
    AppState.addEventListener = (_event, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    };
}
