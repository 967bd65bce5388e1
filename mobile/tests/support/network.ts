import { files } from './device';

/** The machine that serves the app to Expo Go, and so the server's address as the app works it out. */
export const DEVELOPMENT_HOST = 'laptop.test';
const APP_SERVER = `http://${DEVELOPMENT_HOST}:3000`;

export const sandboxUrl = process.env.SANDBOX_URLS.split(' ')[Number(process.env.JEST_WORKER_ID) - 1];

/** The phone's connection. `intercept(url, send, init)` may delay, fail or replace any request from the app. */
export const network = { connected: true, intercept: undefined };

export function fakeNetwork() {
    const { fetch: nodeFetch, FormData } = globalThis;
    // Compiling the app blocks a worker for longer than the server keeps an idle connection, so none is reused.
    const fetch = (url, init) =>
        nodeFetch(url, { ...init, headers: [...new Headers(init?.headers), ['Connection', 'close']] });

    globalThis.fetch = async (input, init) => {
        const url = String(input);
        if (!url.startsWith(APP_SERVER)) return fetch(input, init);
        if (!network.connected) throw new TypeError('Network request failed');
        const send = () => fetch(url.replace(APP_SERVER, sandboxUrl), init);
        return network.intercept ? network.intercept(url, send, init) : send();
    };

    // A phone's form takes a file by its URI.
    globalThis.FormData = class extends FormData {
        append(name, value, ...rest) {
            if (!value.uri) return super.append(name, value, ...rest);
            super.append(name, new Blob([files.get(value.uri)], { type: value.type }), value.name);
        }
    };

    globalThis.XMLHttpRequest = class {
        upload = {};
        headers = {};
        open(method, url) {
            Object.assign(this, { method, url });
        }
        setRequestHeader(name, value) {
            this.headers[name] = value;
        }
        abort() {
            this.onabort();
        }
        async send(body) {
            try {
                const reply = await globalThis.fetch(this.url, { method: this.method, headers: this.headers, body });
                this.status = reply.status;
                this.responseText = await reply.text();
                this.getResponseHeader = (name) => reply.headers.get(name);
                this.onload();
            } catch {
                this.onerror();
            }
        }
    };
}
