/* eslint-disable @typescript-eslint/no-require-imports -- Playwright's config can load only CommonJS. */
const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

function findProgram(names, moreFolders = []) {
    const folders = [...moreFolders, ...process.env.PATH.split(delimiter)];
    return folders.flatMap((folder) => names.map((name) => join(folder, name))).find((path) => existsSync(path));
}

const findChromium = () => process.env.CHROMIUM_PATH ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']);

module.exports = { findProgram, findChromium };
