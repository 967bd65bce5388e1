import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

test('the phone builds ask only for what the app uses', () => {
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const output = execFileSync(process.execPath, command, { cwd: join(__dirname, '..'), env, encoding: 'utf8' });
    const { ios, android } = JSON.parse(output)._internal.modResults;

    expect(ios.entitlements).toEqual({});
    expect(
        Object.keys(ios.infoPlist)
            .filter((key) => /UsageDescription|BackgroundModes/.test(key))
            .sort()
    ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
        'android.permission.CAMERA',
        'android.permission.INTERNET'
    ]);
});
