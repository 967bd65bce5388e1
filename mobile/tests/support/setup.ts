// Fakes the phone's own modules. Everything above them, and the server, is real.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { device as mockDevice, devicePhoto as mockPhoto, fakeAppState, pick as mockPick, resetDevice } from './device';
import { DEVELOPMENT_HOST as mockHost, fakeNetwork, network } from './network';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-font', () => ({ isLoaded: () => true }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: sized(2000),
        measureFirstChildLayout: sized(2000),
        measureItemLayout: sized(100)
    };
});

jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key) => mockDevice.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void mockDevice.keychain.set(key, value),
    deleteItemAsync: async (key) => void mockDevice.keychain.delete(key)
}));

jest.mock('expo-linking', () => ({
    createURL: (path) => `exp://${mockHost}:8081/--${path}`,
    openSettings: async () => void mockDevice.settingsOpened++
}));

jest.mock('expo-image-picker', () => ({
    UIImagePickerPreferredAssetRepresentationMode: {},
    launchImageLibraryAsync: () => mockPick()
}));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockPick() }));

jest.mock('expo-camera', () => {
    const { useEffect, useImperativeHandle, useCallback, useState } = require('react');
    return {
        CameraView({ ref, onCameraReady }) {
            useImperativeHandle(ref, () => ({ takePictureAsync: mockPhoto }));
            useEffect(() => void onCameraReady?.(), [onCameraReady]);
            return null;
        },
        useCameraPermissions() {
            const [permission, setPermission] = useState({ granted: false, status: 'undetermined', canAskAgain: true });
            const ask = useCallback(async () => {
                const granted = mockDevice.cameraAllowed;
                const answer = { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted };
                setPermission(answer);
                return answer;
            }, []);
            return [permission, ask, ask];
        }
    };
});

jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ granted: false, status: 'undetermined' }),
    requestPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
    scheduleNotificationAsync: async ({ content, trigger }) =>
        trigger.date ? mockDevice.scheduled.push({ ...content, date: trigger.date }) : mockDevice.shown.push(content),
    cancelAllScheduledNotificationsAsync: async () => void (mockDevice.scheduled = []),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener(listener) {
        mockDevice.tapListeners.add(listener);
        return { remove: () => mockDevice.tapListeners.delete(listener) };
    }
}));

fakeAppState();
fakeNetwork();
configure({ asyncUtilTimeout: 15_000 });

function ignore(level, pattern) {
    const report = console[level];
    console[level] = (...parts) => pattern.test(parts[0]) || report(...parts);
}
// Replies from a real server arrive between a test's steps, which React would report as a missing act().
ignore('error', /not wrapped in act|overlapping act/);
// The filter sheet looks for a native scroll view, and here there is none.
ignore('warn', /scrollable node handle/);

beforeEach(async () => {
    resetDevice();
    Object.assign(network, { connected: true, intercept: undefined });
    await AsyncStorage.clear();
});
