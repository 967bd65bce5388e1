// Draws the app's icons, a brass spoked wheel on oxblood: node mobile/assets/draw-icons.mjs
import { join } from 'node:path';
import sharp from 'sharp';

const OXBLOOD = '#7A1F2B';
const BRASS = '#D9AE52';
const PAPER = '#FAF8F5';

const spokes = Array.from(
    { length: 12 },
    (_, i) => `<path d="M-50 0V-262M50 0V-262" transform="rotate(${i * 30})"/>`
).join('');

const wheel = (scale) => `
    <g transform="translate(512 512) scale(${scale})" fill="none">
        <g stroke="${PAPER}" stroke-width="9">${spokes}</g>
        <circle r="272" stroke="${PAPER}" stroke-width="22"/>
        <circle r="338" stroke="${BRASS}" stroke-width="72"/>
        <circle r="78" fill="${BRASS}"/>
        <circle r="26" fill="${OXBLOOD}"/>
    </g>`;

const draw = (name, body) =>
    sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${body}</svg>`))
        .png({ palette: true })
        .toFile(join(import.meta.dirname, name));

await draw('icon.png', `<rect width="1024" height="1024" fill="${OXBLOOD}"/>${wheel(1)}`);
// Android crops an adaptive icon to its middle two thirds.
await draw('adaptive-icon.png', wheel(0.72));
