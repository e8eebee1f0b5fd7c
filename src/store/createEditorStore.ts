import type { StoreApi, UseBoundStore } from 'zustand';
import { inTransaction, withDatabase, type Sql } from '../data/db/connection';
import {
  deleteUnsaved,
  readUnsaved,
  writeUnsaved,
  type Subject,
  type UnsavedForms,
} from '../data/repositories/unsavedRepository';
import type { SaveStatus } from '../types/diary';
import { attempt } from './attempt';
import { createDiaryStore } from './diaryLifetime';

export interface Editing<Form, Stored> {
  stored: Stored;
  /** The form as it stands with no changes. */
  baseline: Form;
  form: Form;
  isDirty: boolean;
  /** True from the first change until a save or discard, even if the change is undone by hand. */
  isInUse: boolean;
  savesPending: number;
  wasSaved: boolean;
  failure: { message: string; retry: SaveStatus | null } | null;
}

/** Keyed by date or id, so that a slow read or save can never land on another card. */
export interface EditorState<Form, Stored> {
  open: Record<string, Editing<Form, Stored> | undefined>;
  loadFailures: Record<string, string | null>;
  unsavedKeys: string[];
  load: (key: string) => Promise<void>;
  edit: (key: string, change: (form: Form) => Form) => void;
  save: (key: string, status: SaveStatus) => Promise<void>;
  discard: (key: string) => void;
  /** Resolves to whether it was deleted. */
  remove: (key: string) => Promise<boolean>;
}

interface EditorRules<S extends Subject, Stored> {
  subject: S;
  mayOpen: (key: string) => boolean;
  read: (sql: Sql, key: string) => Promise<Stored>;
  write: (sql: Sql, key: string, form: UnsavedForms[S], status: SaveStatus) => Promise<Stored>;
  erase: (sql: Sql, key: string) => Promise<void>;
  formOf: (stored: Stored, key: string) => UnsavedForms[S];
  sameForm: (a: UnsavedForms[S], b: UnsavedForms[S]) => boolean;
  problemIn: (form: UnsavedForms[S]) => string | null;
}

function withKey(keys: string[], key: string, isPresent: boolean): string[] {
  if (keys.includes(key) === isPresent) return keys;
  return isPresent ? [...keys, key].sort() : keys.filter((other) => other !== key);
}

/** The life of a form, shared by cards and chains: kept as it is typed, stored only when asked. */
export function createEditorStore<S extends Subject, Stored>(rules: EditorRules<S, Stored>) {
  type Form = UnsavedForms[S];
  type Open = Editing<Form, Stored>;
  const { subject } = rules;

  return createDiaryStore<EditorState<Form, Stored>>((set, get, diary) => {
    const waitingToKeep = new Set<string>();

    function put(key: string, editing: Omit<Open, 'isDirty'>) {
      const isDirty = !rules.sameForm(editing.form, editing.baseline);
      set(({ open, unsavedKeys }) => ({
        open: { ...open, [key]: { ...editing, isDirty } },
        unsavedKeys: withKey(unsavedKeys, key, isDirty),
      }));
    }

    function update(key: string, changes: (editing: Open) => Partial<Open>) {
      const editing = get().open[key];
      if (editing) put(key, { ...editing, ...changes(editing) });
    }

    /** Writes the form as it is when its turn comes, so fast typing queues one write, not hundreds. */
    async function keep(key: string) {
      if (waitingToKeep.has(key)) return;
      waitingToKeep.add(key);
      const message = await attempt('keepUnsaved', () =>
        withDatabase(async (sql) => {
          waitingToKeep.delete(key);
          const editing = get().open[key];
          if (editing?.isDirty) await writeUnsaved(sql, subject, key, editing.form);
          else if (editing) await deleteUnsaved(sql, subject, key);
        }),
      );
      if (!message) return;
      waitingToKeep.delete(key);
      update(key, ({ failure }) => ({ failure: failure ?? { message, retry: null } }));
    }

    async function commit(key: string, form: Form, status: SaveStatus) {
      const stored = await inTransaction(async (sql) => {
        await deleteUnsaved(sql, subject, key);
        return rules.write(sql, key, form, status);
      });
      const baseline = rules.formOf(stored, key);
      const latest = get().open[key]?.form ?? form;
      const isInUse = !rules.sameForm(latest, form);
      update(key, () => ({ stored, baseline, form: isInUse ? latest : baseline, isInUse }));
      // The save cleared the unsaved row, and with it anything entered while the save ran.
      if (isInUse) void keep(key);
    }

    return {
      open: {},
      loadFailures: {},
      unsavedKeys: diary.unsavedKeys[subject],

      async load(key) {
        if (get().open[key] || !rules.mayOpen(key)) return;
        const failure = await attempt('read', () =>
          withDatabase(async (sql) => {
            const [stored, [unsaved]] = await Promise.all([
              rules.read(sql, key),
              readUnsaved(sql, subject, key),
            ]);
            if (get().open[key]) return;
            const baseline = rules.formOf(stored, key);
            const atRest = { savesPending: 0, wasSaved: false, failure: null };
            put(key, {
              stored,
              baseline,
              form: unsaved ?? baseline,
              isInUse: !!unsaved,
              ...atRest,
            });
          }),
        );
        set(({ loadFailures }) => ({ loadFailures: { ...loadFailures, [key]: failure } }));
      },

      edit(key, change) {
        if (!rules.mayOpen(key)) return;
        update(key, ({ form }) => ({
          form: change(form),
          isInUse: true,
          wasSaved: false,
          failure: null,
        }));
        void keep(key);
      },

      async save(key, status) {
        const form = get().open[key]?.form;
        if (!form || !rules.mayOpen(key)) return;
        const problem = rules.problemIn(form);
        if (problem) return update(key, () => ({ failure: { message: problem, retry: null } }));

        update(key, ({ savesPending }) => ({ savesPending: savesPending + 1, failure: null }));
        const message = await attempt('save', () => commit(key, form, status));
        update(key, ({ savesPending }) => ({
          savesPending: savesPending - 1,
          wasSaved: message === null,
          failure: message ? { message, retry: status } : null,
        }));
      },

      discard(key) {
        update(key, ({ baseline }) => ({ form: baseline, isInUse: false, failure: null }));
        void keep(key);
      },

      async remove(key) {
        if (!rules.mayOpen(key)) return false;
        const message = await attempt('delete', () =>
          inTransaction(async (sql) => {
            await deleteUnsaved(sql, subject, key);
            await rules.erase(sql, key);
          }),
        );
        if (message) update(key, () => ({ failure: { message, retry: null } }));
        else {
          set(({ open, unsavedKeys }) => ({
            open: { ...open, [key]: undefined },
            unsavedKeys: withKey(unsavedKeys, key, false),
          }));
        }
        return message === null;
      },
    };
  });
}

export type EditorStore<Form, Stored> = UseBoundStore<StoreApi<EditorState<Form, Stored>>>;
