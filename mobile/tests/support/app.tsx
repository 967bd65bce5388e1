import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Market } from '../../../tests/support/market';
import App from '../../App';
import { connection } from '../../src/services/connection';
import { appStateListeners, device } from './device';
import { sandboxUrl } from './network';

export { screen, waitFor, within } from '@testing-library/react-native';
export { device, deviceFile, devicePhoto } from './device';
export { network } from './network';

export const market = new Market(sandboxUrl);

let running;
afterEach(() => (running = undefined));

/** Starts the app afresh with whatever the phone has kept, at a link's path if one is given. */
export async function startApp(path?) {
    running?.unmount();
    connection.report(true);
    Linking.getInitialURL = async () => (path ? `vintageparts://${path.replace(/^\//, '')}` : null);
    running = render(<App />);
    await screen.findAllByText(/./);
}

/** Starts the app on a phone where this person, and nobody else, has signed in. */
export async function openAs({ token, user }, path?) {
    running?.unmount();
    running = undefined;
    await AsyncStorage.clear();
    device.keychain.set('session-token', token);
    await AsyncStorage.setItem('account:user', JSON.stringify(user));
    await startApp(path);
}

/** The control with this label. With several, it is the one drawn last, such as a dialog's. */
export const control = async (label) => (await screen.findAllByLabelText(label)).at(-1);

/** Waits until the control is there and enabled, and taps it. */
export async function tap(label) {
    const target = await waitFor(() => {
        const found = screen.queryAllByLabelText(label).at(-1);
        if (!found) throw new Error(`Nothing is labelled ${label}.`);
        expect(found).toBeEnabled();
        return found;
    });
    // The handler's own promise is not awaited: one that asks a question ends only after the next tap.
    await act(async () => void fireEvent.press(target));
}

export const type = async (label, text) => fireEvent.changeText(await control(label), text);

/** Chooses an option in a `Picker`. */
export async function choose(label, option) {
    await tap(new RegExp(`^${label}: `));
    if (screen.queryByLabelText('Find in the list')) await type('Find in the list', option);
    await tap(option);
}

export const sees = (text) => screen.findAllByText(text);

// Counted, since a failed check would print the elements, which takes seconds.
export const seesNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Returns to the app from the background, which reloads the screen and polls for notifications. */
export const foreground = () => act(async () => appStateListeners.forEach((listener) => listener('active')));

export const tapNotification = (content) =>
    act(async () => device.tapListeners.forEach((listener) => listener({ notification: { request: { content } } })));
