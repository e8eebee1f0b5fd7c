import type { InstallOffer } from '../../types/storage';

// A phone app is installed already, and starts offline by itself.

export async function keepSiteOffline(): Promise<void> {}

export function watchInstalling(
  _onOffer: (offer: InstallOffer) => void,
  _onInstalled: () => void,
): void {}

export function hasDeclinedInstall(): boolean {
  return false;
}

export async function declineInstall(): Promise<void> {}
