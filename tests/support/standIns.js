const { device } = require('./fakeDevice');
const mockExpo = require('./expoStandIns');

jest.mock('expo-sqlite', () => mockExpo.sqlite);
jest.mock('expo-crypto', () => mockExpo.crypto);
jest.mock('expo-secure-store', () => mockExpo.secureStore);
jest.mock('expo-local-authentication', () => mockExpo.localAuthentication);
jest.mock('expo-file-system', () => mockExpo.fileSystem);
jest.mock('expo-print', () => mockExpo.print);
jest.mock('expo-sharing', () => mockExpo.sharing);
jest.mock('expo-document-picker', () => mockExpo.documentPicker);
jest.mock('expo-screen-capture', () => mockExpo.screenCapture);
jest.mock('expo', () => mockExpo.expo);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('./fakeKeyboard'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  default: 'BottomSheet',
  BottomSheetScrollView: 'View',
}));
jest.mock('@expo/vector-icons/Feather', () => ({
  __esModule: true,
  default: () => null,
}));

jest.mock('react-native-gifted-charts', () => ({ BarChart: 'BarChart' }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  default: { View: 'View' },
  FadeIn: { duration: () => ({ withInitialValues: () => ({}) }) },
}));

beforeEach(() => device.reset());
