import escapeHtml from 'escape-html';

export interface Markup {
    markup: string;
}

const render = (value: string | Markup): string => (typeof value === 'string' ? escapeHtml(value) : value.markup);

/** Markup in which every inserted string stays text. */
export const html = (parts: TemplateStringsArray, ...values: (string | Markup | Markup[])[]): Markup => ({
    markup: String.raw({ raw: parts }, ...values.map((value) => [value].flat().map(render).join('')))
});

/** A plain page for the few things that the app cannot show itself. */
export const htmlPage = (title: string, body: Markup): string =>
    html`<!doctype html>
        <html lang="en">
            <meta charset="utf-8" />
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <title>${title}</title>
            <style>
                body {
                    font:
                        16px/1.4 system-ui,
                        sans-serif;
                    max-width: 15cm;
                    margin: 24px auto;
                    padding: 0 16px;
                }
                section {
                    border: 2px solid;
                    border-radius: 8px;
                    padding: 16px 24px;
                    overflow-wrap: anywhere;
                }
                h1,
                p {
                    margin: 8px 0;
                }
                .large {
                    font-size: 22px;
                    margin: 2px 0;
                }
                button {
                    font: inherit;
                    min-height: 44px;
                    padding: 0 24px;
                    margin: 8px 8px 8px 0;
                }
                @media print {
                    .screen {
                        display: none;
                    }
                }
            </style>
            <main>${body}</main>
        </html>`.markup;
