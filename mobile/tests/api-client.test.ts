import { api, TIMEOUT_MS } from '../src/services/api';
import { connection, probeServer } from '../src/services/connection';
import { uploadFile } from '../src/services/uploads';
import { network } from './support/network';

afterEach(() => jest.useRealTimers());

test('a slow call fails after 15 seconds, and may be retried', async () => {
    jest.useFakeTimers();
    network.intercept = (url, _send, { signal }) =>
        url.endsWith('/health')
            ? Response.json({})
            : new Promise((_, reject) => signal.addEventListener('abort', reject));
    let failure;
    api('GET /search').catch((error) => (failure = error));

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
    expect(failure).toBeUndefined();
    await jest.advanceTimersByTimeAsync(1);
    expect(failure).toMatchObject({ code: 'timeout', retryable: true });
    expect(connection.isOnline()).toBe(true);
});

test.each([200, 502])(
    'a %i page from something other than the server means offline, until it answers',
    async (status) => {
        network.intercept = () =>
            new Response('<h1>Wi-Fi sign-in</h1>', { status, headers: { 'content-type': 'text/html' } });
        await expect(api('GET /search')).rejects.toMatchObject({ code: 'offline' });
        expect(connection.isOnline()).toBe(false);

        network.intercept = undefined;
        expect(await probeServer()).toBe('sandbox');
        expect(connection.isOnline()).toBe(true);
    }
);

test('a refusal carries the field errors of the server', async () => {
    await expect(api('GET /search', { query: { year_from: 1975, year_to: 1960 } })).rejects.toMatchObject({
        code: 'invalid',
        retryable: false,
        fields: { year_to: expect.stringMatching(/cannot be before/) }
    });
});

test('any text travels as text in a query and in a path', async () => {
    await expect(api('GET /search', { query: { q: 'zz&year_from=x#100% 🏍' } })).resolves.toMatchObject({ items: [] });
    await expect(api('GET /listings/:id', { params: { id: '../search' } })).rejects.toMatchObject({
        code: 'not_found'
    });
});

test('a file over the limit is refused before it is sent', async () => {
    network.intercept = jest.fn();
    const file = { uri: 'file:///big.jpg', name: 'big.jpg', type: 'image/jpeg', size: 11 * 1024 ** 2 };
    await expect(uploadFile('listing', file)).rejects.toMatchObject({
        code: 'too_large',
        message: expect.stringContaining('10 MB')
    });
    expect(network.intercept).not.toHaveBeenCalled();
});
