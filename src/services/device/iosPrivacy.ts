import { requireOptionalNativeModule } from 'expo';

interface DiaryPrivacy {
  excludeFolder(path: string): Promise<void>;
  closeSystemSheets(): Promise<void>;
}

/** The local module in modules/diary-privacy. Null everywhere but in an iOS build, Expo Go included. */
export function iosPrivacy(): DiaryPrivacy | null {
  return requireOptionalNativeModule<DiaryPrivacy>('DiaryPrivacy');
}
