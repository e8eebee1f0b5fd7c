/** Why the diary is less safe here than the app otherwise promises. */
export type StorageRisk =
  /** The browser would not promise to keep it. */
  | 'evictable'
  /** Expo Go on iOS: in a cache, which no backup copies and the phone may clear. */
  | 'trial'
  /** Expo Go: where the phone's backups may copy it. */
  | 'trialInBackups'
  /** An iOS build could not keep it out of the phone's backups. */
  | 'inBackups';

/** Opens the browser's own install prompt. It works once. */
export type InstallOffer = () => Promise<unknown>;
