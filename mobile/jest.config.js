const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These two need compiling too.
const [ignored, ...others] = transformIgnorePatterns;
const transformed = ignored.replace('(?!(', '(?!(@shopify/flash-list|@gorhom|');

const project = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/tests', '<rootDir>/src'],
    transformIgnorePatterns: [transformed, ...others],
    // As Metro does: worklets are made from a library's source, not from its CommonJS build.
    moduleNameMapper: {
        '^(@gorhom/bottom-sheet|react-native-reanimated-carousel)$': '<rootDir>/../node_modules/$1/src'
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts']
});

// Keeps Node's fetch, in place of Expo's native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
    projects: ['ios', 'android'].map(project),
    maxWorkers: 2,
    testTimeout: 90_000,
    globalSetup: '<rootDir>/tests/support/global-setup.ts',
    globalTeardown: '<rootDir>/tests/support/global-teardown.ts'
};
