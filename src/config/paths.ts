import { dirname, join } from 'node:path';

// Resolved by name, so that it is the same from the source and from the bundle.
const root = dirname(require.resolve('vintage-parts/package.json'));

export const packagePath = (...parts: string[]): string => join(root, ...parts);
