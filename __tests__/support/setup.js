import 'react-native-gesture-handler/jestSetup';

// Hermes has none.
delete Intl.PluralRules;

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./fakePhone').asyncStorage,
);
jest.mock(
  '@react-native-community/datetimepicker',
  () => require('./fakePhone').datePicker,
);
jest.mock(
  '@react-native-community/netinfo',
  () => require('./fakePhone').netInfo,
);
jest.mock('expo-clipboard', () => require('./fakePhone').clipboard);
jest.mock('expo-font', () => ({useFonts: () => [true, null]}));
jest.mock('expo-localization', () => require('./fakePhone').localization);
jest.mock('expo-notifications', () => require('./fakePhone').notifications);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

beforeEach(() => require('./fakePhone').resetPhone());
