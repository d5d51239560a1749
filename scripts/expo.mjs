// Runs Expo's command line with no telemetry and no call to Expo's servers.
// EXPO_OFFLINE=0 allows the calls, since Expo Go on an iPhone needs a sign-in.
Object.assign(process.env, {
  EXPO_OFFLINE: process.env.EXPO_OFFLINE || '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
});

const {createRequire} = await import('node:module');

createRequire(import.meta.url)('expo/bin/cli');
