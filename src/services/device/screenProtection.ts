import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android takes its app-switcher picture before a cover can be drawn, so it needs the flag. */
export async function setScreenProtected(isProtected: boolean): Promise<void> {
  if (Platform.OS !== 'android') return;
  await (isProtected ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
}
