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
import type { Editing, EditorState } from '../types/editor';
import { attempt } from './attempt';
import { createDiaryStore } from './diaryLifetime';
import { useNoticeStore, withdrawProblem } from './noticeStore';

interface EditorRules<S extends Subject, Stored> {
  subject: S;
  mayOpen: (key: string) => boolean;
  read: (sql: Sql, key: string) => Promise<Stored>;
  write: (sql: Sql, key: string, form: UnsavedForms[S], status: SaveStatus) => Promise<Stored>;
  erase: (sql: Sql, key: string) => Promise<void>;
  formOf: (stored: Stored, key: string) => UnsavedForms[S];
  sameForm: (a: UnsavedForms[S], b: UnsavedForms[S]) => boolean;
  problemIn: (form: UnsavedForms[S], key: string) => string | null;
  /** How an error names the card or chain. */
  nameOf?: (key: string, form: UnsavedForms[S]) => string;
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
    const queuedKeys = new Set<string>();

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

    function revert(key: string) {
      update(key, ({ baseline }) => ({
        form: baseline,
        isTouched: false,
        wasSaved: false,
        failure: null,
      }));
    }

    /** Writes the form as it is when its turn comes, so fast typing queues one write, not hundreds. */
    async function storeUnsaved(key: string) {
      if (queuedKeys.has(key)) return;
      queuedKeys.add(key);
      const message = await attempt('keepUnsaved', () =>
        withDatabase(async (sql) => {
          queuedKeys.delete(key);
          const editing = get().open[key];
          if (editing?.isDirty) await writeUnsaved(sql, subject, key, editing.form);
          else if (editing) await deleteUnsaved(sql, subject, key);
        }),
      );
      if (!message) return;
      queuedKeys.delete(key);
      update(key, ({ failure }) => ({ failure: failure ?? { message, retry: null } }));
    }

    async function commit(key: string, form: Form, status: SaveStatus) {
      const stored = await inTransaction(async (sql) => {
        await deleteUnsaved(sql, subject, key);
        return rules.write(sql, key, form, status);
      });
      const baseline = rules.formOf(stored, key);
      const latest = get().open[key]?.form ?? form;
      const isTouched = !rules.sameForm(latest, form);
      update(key, () => ({ stored, baseline, form: isTouched ? latest : baseline, isTouched }));
      set(({ commits }) => ({ commits: commits + 1 }));
      // The save cleared the unsaved row, and with it anything entered while the save ran.
      if (isTouched) void storeUnsaved(key);
    }

    return {
      open: {},
      loadFailures: {},
      unsavedKeys: diary.unsavedKeys[subject],
      commits: 0,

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
              isTouched: !!unsaved,
              ...atRest,
            });
            // Left there, a row that changes nothing would name the form as unsaved at every launch.
            if (unsaved && !get().open[key]?.isDirty) {
              revert(key);
              void storeUnsaved(key);
            }
          }),
        );
        set(({ loadFailures }) => ({ loadFailures: { ...loadFailures, [key]: failure } }));
      },

      edit(key, change) {
        if (!rules.mayOpen(key)) return;
        update(key, ({ form }) => ({
          form: change(form),
          isTouched: true,
          wasSaved: false,
          failure: null,
        }));
        void storeUnsaved(key);
      },

      async save(key, status) {
        const form = get().open[key]?.form;
        if (!form || !rules.mayOpen(key)) return;
        const problem = rules.problemIn(form, key);
        if (problem) return update(key, () => ({ failure: { message: problem, retry: null } }));

        withdrawProblem('delete');
        update(key, ({ savesPending }) => ({ savesPending: savesPending + 1, failure: null }));
        const message = await attempt('save', () => commit(key, form, status));
        update(key, ({ savesPending }) => ({
          savesPending: savesPending - 1,
          wasSaved: message === null,
          failure: message ? { message, retry: status } : null,
        }));
      },

      // The form stays until its row is gone, or a restart would bring back what looked discarded.
      async discard(key) {
        const message = await attempt('discard', () =>
          withDatabase(async (sql) => {
            await deleteUnsaved(sql, subject, key);
            revert(key);
          }),
        );
        if (message) update(key, () => ({ failure: { message, retry: null } }));
      },

      leave(key) {
        const editing = get().open[key];
        if (editing && !editing.isDirty && editing.savesPending === 0) revert(key);
      },

      async remove(key) {
        const form = get().open[key]?.form;
        if (!rules.mayOpen(key)) return false;
        const { show } = useNoticeStore.getState();
        const message = await attempt('delete', () =>
          inTransaction(async (sql) => {
            await deleteUnsaved(sql, subject, key);
            await rules.erase(sql, key);
          }),
        );
        if (message) {
          const name = (form && rules.nameOf?.(key, form)) ?? `The ${subject}`;
          update(key, () => ({ wasSaved: false }));
          show({ tone: 'problem', code: 'delete', text: `${name}: ${message}` });
          return false;
        }
        set(({ open, unsavedKeys, commits }) => ({
          open: { ...open, [key]: undefined },
          unsavedKeys: withKey(unsavedKeys, key, false),
          commits: commits + 1,
        }));
        return true;
      },
    };
  });
}

export type EditorStore<Form, Stored> = UseBoundStore<StoreApi<EditorState<Form, Stored>>>;
