import { isRunningInExpoGo, requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { Refusal } from '../../lib/refusal';

interface DiaryPrivacy {
  excludeFolder(path: string): Promise<void>;
  closeSystemSheets(): Promise<void>;
}

/** The local module in modules/diary-privacy. Null off iOS, and in Expo Go, which cannot load it. */
export function iosPrivacy(): DiaryPrivacy | null {
  if (Platform.OS !== 'ios' || isRunningInExpoGo()) return null;
  const module = requireOptionalNativeModule<DiaryPrivacy>('DiaryPrivacy');
  if (module) return module;
  throw new Refusal(
    'This build lacks its DiaryPrivacy module, so iCloud can copy the diary and the lock cannot close a share sheet. Build the app again.',
  );
}
