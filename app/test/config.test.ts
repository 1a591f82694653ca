import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import languages from '../src/i18n/languages.json';

const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: `${__dirname}/..`,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const nativeProjects = config._internal.modResults;

const ASKED = {
  ios: ({ infoPlist }) => Object.keys(infoPlist).flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? []),
  android: ({ manifest }) =>
    manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
};

const USED = {
  ios: 'Camera FaceID PhotoLibrary PhotoLibraryAdd',
  android: 'CAMERA INTERNET READ_EXTERNAL_STORAGE USE_BIOMETRIC USE_FINGERPRINT VIBRATE WRITE_EXTERNAL_STORAGE',
};

test('the native project asks only for the permissions that the app uses', () => {
  const asked = ASKED[Platform.OS](nativeProjects[Platform.OS]);
  expect(asked.sort().join(' ')).toBe(USED[Platform.OS]);
});

test('iOS explains each permission in each of our languages, and in English to the rest', () => {
  const english = Object.entries(nativeProjects.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.keys(config.locales)).toEqual(languages);
  expect(config.locales.en.ios).toEqual(Object.fromEntries(english));
  const untranslated = languages.filter((language) =>
    english.some(([key, text]) => [text, '', undefined].includes(config.locales[language].ios[key])),
  );
  expect(untranslated).toEqual(['en']);
});

test('Android keeps the offline cache out of its backups', () => {
  const [application] = nativeProjects.android.manifest.manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
});
