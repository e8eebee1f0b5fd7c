import type { SaveStatus } from './diary';

export interface Editing<Form, Stored> {
  stored: Stored;
  /** The form as it stands with no changes. */
  baseline: Form;
  form: Form;
  isDirty: boolean;
  /** From the first change until a save or discard, even if the change is undone by hand. */
  isTouched: boolean;
  savesPending: number;
  wasSaved: boolean;
  failure: { message: string; retry: SaveStatus | null } | null;
}

/** Keyed by date or id, so that a slow read or save can never land on another card. */
export interface EditorState<Form, Stored> {
  open: Record<string, Editing<Form, Stored> | undefined>;
  loadFailures: Record<string, string | null>;
  unsavedKeys: string[];
  /** Goes up with each save or delete, for whatever must then be read again. */
  commits: number;
  load: (key: string) => Promise<void>;
  edit: (key: string, change: (form: Form) => Form) => void;
  save: (key: string, status: SaveStatus) => Promise<void>;
  discard: (key: string) => Promise<void>;
  /** Puts a form with no changes back at rest, as when it was opened. One with changes stays. */
  leave: (key: string) => void;
  /** Resolves to whether it was deleted. */
  remove: (key: string) => Promise<boolean>;
}
