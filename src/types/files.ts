export interface PickedFile {
  size: number;
  read: () => Promise<Uint8Array>;
  /** Deletes any copy that the picker made. */
  release: () => void;
}

/** Opens the share sheet or print dialog for a file that is ready. */
export type ShowSheet = () => Promise<unknown>;
