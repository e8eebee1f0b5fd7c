import * as z from 'zod/mini';
import { isRealDay } from '../../lib/days';
import {
  CHAIN_LINK_MAX,
  COUNT_MAX,
  LABEL_MAX,
  NOTE_MAX,
  REPORT_NAME_MAX,
  TOPIC_MAX,
  USEFULNESS_MAX,
} from '../../lib/limits';
import { exceeds, storableText } from '../../lib/text';
import type { Backup, SealedBackup } from '../../types/backup';
import {
  ITEM_KINDS,
  MED_STATUSES,
  SAVE_STATUSES,
  SKILL_MODULES,
  type Chain,
  type ChainLink,
  type DayCard,
  type DiaryTables,
  type Entry,
  type Item,
} from '../../types/diary';
import { NO_SESSION_PREP, REPORT_PRESETS } from '../../types/preferences';

/** Ties each schema to its type, field by field, so that neither can drift. */
type Shape<T> = { [Field in keyof T]-?: z.ZodMiniType<T[Field]> };

const wholeNumber = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));
const textUpTo = (limit: number) =>
  z.string().check(
    // Stops here, so that a huge text is never copied or searched.
    z.refine((value) => !exceeds(value, limit), { abort: true, params: { limit } }),
    z.refine((value) => value === storableText(value)),
  );

const id = z.guid();
const day = z.string().check(z.refine(isRealDay));
const instant = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((time) => (time.endsWith('Z') ? time : new Date(time).toISOString())),
);
// Format 1 set no limit on a chain's text, and no rule on a label but this one.
const text = textUpTo(Infinity);
const label = textUpTo(LABEL_MAX).check(
  z.refine((value) => value !== '' && value === value.trim()),
);
const kind = z.enum(ITEM_KINDS);
const status = z.enum(SAVE_STATUSES);
const version = z.literal([1, 2]);

export const ROW_SCHEMAS: {
  [Table in keyof DiaryTables]: z.ZodMiniType<DiaryTables[Table][number]>;
} = {
  items: z.object({
    id,
    kind,
    label,
    scaleMax: z.int(),
    isCustom: z.boolean(),
    archived: z.boolean(),
    sortOrder: z.int32(),
    createdAt: instant,
    skillModule: z.nullable(z.enum(SKILL_MODULES)),
    archivedOn: z.nullable(day),
    replacesItemId: z.nullable(id),
  } satisfies Shape<Item>),
  dayCards: z.object({
    date: day,
    status,
    note: textUpTo(NOTE_MAX),
    createdAt: instant,
    updatedAt: instant,
  } satisfies Shape<DayCard>),
  entries: z.object({
    id,
    // Proved real by matching a card's date, which is far quicker than parsing each one.
    date: z.string(),
    itemId: id,
    labelSnapshot: label,
    kindSnapshot: kind,
    value: z.nullable(wholeNumber(0, USEFULNESS_MAX)),
    acted: z.nullable(z.boolean()),
    count: z.nullable(wholeNumber(0, COUNT_MAX)),
    medStatus: z.nullable(z.enum(MED_STATUSES)),
    // Its range is checked with the rest of the answer, against its kind.
    amount: z.nullable(z.number()),
  } satisfies Shape<Entry>),
  chains: z.object({
    id,
    title: text,
    date: z.nullable(day),
    targetItemId: z.nullable(id),
    targetLabelSnapshot: z.nullable(label),
    vulnerabilities: text,
    promptingEvent: text,
    consequences: text,
    changePointLinkId: z.nullable(id),
    solutionSkills: text,
    differentResponse: text,
    status,
    updatedAt: instant,
  } satisfies Shape<Chain>),
  chainLinks: z.object({
    id,
    chainId: id,
    position: z.int32().check(z.gte(0)),
    text: textUpTo(CHAIN_LINK_MAX),
  } satisfies Shape<ChainLink>),
};

export const HEADER_SCHEMA = z.object({
  schemaVersion: version,
  exportedAt: instant,
  settings: z.object({
    analyticsOptOut: z.boolean(),
    reportName: textUpTo(REPORT_NAME_MAX),
    toTalkAbout: textUpTo(TOPIC_MAX),
    sessionWeekday: z.nullable(wholeNumber(1, 7)),
    includeNotes: z.boolean(),
    reportPreset: z._default(z.enum(REPORT_PRESETS), NO_SESSION_PREP.reportPreset),
  }),
} satisfies Shape<Omit<Backup, keyof DiaryTables>>);

const shortBase64 = z.base64().check(z.minLength(16), z.maxLength(88));

// The cost is capped, or a file could ask for gigabytes of memory.
export const ENVELOPE_SCHEMA = z.object({
  schemaVersion: version,
  kdf: z.object({
    name: z.literal('scrypt'),
    N: wholeNumber(2, 2 ** 17).check(z.refine((n) => Number.isInteger(Math.log2(n)))),
    r: wholeNumber(1, 8),
    p: wholeNumber(1, 2),
    salt: shortBase64,
  }),
  cipher: z.object({
    name: z.literal('AES-256-GCM'),
    nonce: z.base64().check(z.length(16)),
    ciphertext: z.string(),
  }),
} satisfies Shape<SealedBackup>);
