import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { iosPrivacy } from './iosPrivacy';

/** Android takes its app-switcher picture before a cover can be drawn, so it needs the flag. */
export async function setScreenProtected(isProtected: boolean): Promise<void> {
  if (Platform.OS !== 'android') return;
  await (isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
}

/** iOS draws its share sheet and print dialog above the app, and so above the lock screen. */
export async function closeSystemSheets(): Promise<void> {
  await iosPrivacy()?.closeSystemSheets();
}
