import type { StorageRisk } from '../../types/storage';

export const RISK_WORDS: Record<StorageRisk, { title: string; detail: string }> = {
  evictable: {
    title: 'This browser may not keep your diary',
    detail:
      'It can clear a site’s data when space runs low, or after days without a visit. Installing the app guards against that, and so does a backup.',
  },
  trial: {
    title: 'This is a trial in Expo Go',
    detail:
      'The diary stays out of iCloud, in a place that the phone may clear when space runs low. Make a backup of anything you want to keep.',
  },
  trialInBackups: {
    title: 'This is a trial in Expo Go',
    detail:
      'Expo Go cannot keep this diary out of the phone’s cloud backups. For a private diary, move it to the installed app with a backup, then erase it here.',
  },
  inBackups: {
    title: 'iCloud can copy this diary',
    detail:
      'The app could not keep it out of the phone’s backups. You can turn off iCloud Backup for Diary Card in the phone’s Settings.',
  },
};
