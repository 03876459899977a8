import * as z from 'zod';
import {MAX_ENTRY_LENGTH} from './limits.js';
import {replaceUnstorableCharacters} from './text.js';

/** Parents precede their children. */
export const SYNC_TABLES = ['notes', 'entries', 'images'];

/** Maximum number of records in one push, by table. */
export const MAX_PUSH_RECORD_COUNTS = {notes: 500, entries: 500, images: 100};
const MAX_PULL_RECORD_COUNT = 1000;
/** Total entry text at which a push batch or a pull page ends, in UTF-16 code units. */
export const MAX_BATCH_TEXT_LENGTH = 250_000;

/** Returns the leading `items` whose texts, given by `getText`, fit in one batch. */
export function takeWithinTextLimit(items, getText) {
  let textLength = 0;
  const endIndex = items.findIndex(
    item => (textLength += getText(item).length) > MAX_BATCH_TEXT_LENGTH,
  );
  return endIndex === -1 ? items : items.slice(0, endIndex);
}

/** Returns `{notes, entries, images}`, each with the result of `getValue(table)`. */
export function mapTables(getValue) {
  return Object.fromEntries(SYNC_TABLES.map(table => [table, getValue(table)]));
}

const MAX_TZ_OFFSET_MIN = 24 * 60;
const MAX_SORT_KEY_LENGTH = 10_000;

// Lowercase only: PostgreSQL would return an uppercase id in another spelling.
export const idSchema = z
  .string()
  .regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'Expected a UUID');
// Years 1 to 9999, which every date function of the app can format.
const timeSchema = z.int().min(-62_135_510_400_000).max(253_402_128_000_000);
const cursorSchema = z.int().min(0);
const versionIdSchema = z.string().regex(/^[\w-]{1,64}:\d{1,15}$/);
const sizeSchema = z.int32().min(0);

const RECORD_FIELDS = {
  id: idSchema,
  createdAt: timeSchema,
  updatedAt: z.int(),
  deletedAt: timeSchema.nullable(),
  deletionReason: z
    .enum(['user', 'merge', 'empty', 'conflict', 'permanent'])
    .nullable(),
  deletionBatchId: idSchema.nullable(),
  rev: z.int().min(0),
  versionId: versionIdSchema,
  baseVersionId: versionIdSchema.nullable(),
};

export const RECORD_SCHEMAS = {
  notes: z.object(RECORD_FIELDS),
  entries: z.object({
    ...RECORD_FIELDS,
    noteId: idSchema,
    text: z
      .string()
      .refine(text => text.length <= MAX_ENTRY_LENGTH)
      .refine(text => text === replaceUnstorableCharacters(text)),
    tzOffsetMin: z.int().min(-MAX_TZ_OFFSET_MIN).max(MAX_TZ_OFFSET_MIN),
    sortKey: z
      .string()
      .max(MAX_SORT_KEY_LENGTH)
      .regex(/^[\dA-Za-z]+$/),
    conflictSourceId: idSchema.nullable(),
  }),
  images: z.object({
    ...RECORD_FIELDS,
    entryId: idSchema,
    width: sizeSchema,
    height: sizeSchema,
    bytes: sizeSchema,
  }),
};

// The server validates the other fields record by record, so one invalid record blocks no other.
const createBatchSchema = maxCount =>
  z
    .array(z.looseObject({id: z.string()}))
    .max(maxCount)
    .default([]);

export const pushRequestSchema = z.object({
  records: z.object(
    mapTables(table => createBatchSchema(MAX_PUSH_RECORD_COUNTS[table])),
  ),
  parents: z
    .object({
      notes: createBatchSchema(
        MAX_PUSH_RECORD_COUNTS.entries + MAX_PUSH_RECORD_COUNTS.images,
      ),
      entries: createBatchSchema(MAX_PUSH_RECORD_COUNTS.images),
    })
    .prefault({}),
});

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({
    id: z.string(),
    status: z.enum(['stored', 'superseded']),
    serverUpdatedAt: cursorSchema,
    uploadRequired: z.boolean().optional(),
  }),
  z.object({id: z.string(), status: z.literal('rejected'), error: z.string()}),
]);

export const pushResponseSchema = z.object({
  epoch: z.string(),
  results: z.object(mapTables(() => z.array(pushResultSchema))),
  previousCursor: cursorSchema,
  latestCursor: cursorSchema,
  pullRequired: z.boolean(),
});

const createIntegerParameterSchema = schema =>
  z.string().regex(/^\d+$/, 'Expected digits').transform(Number).pipe(schema);

export const pullQuerySchema = z.object({
  since: createIntegerParameterSchema(cursorSchema),
  limit: createIntegerParameterSchema(
    z.int().min(1).max(MAX_PULL_RECORD_COUNT),
  ).default(MAX_PULL_RECORD_COUNT),
  count: z.stringbool().default(false),
});

const PULLED_IMAGE_FIELDS = {noteId: idSchema, uploadRequired: z.boolean()};

export const pullResponseSchema = z.object({
  epoch: z.string(),
  records: z.object(
    mapTables(table =>
      z.array(
        RECORD_SCHEMAS[table].extend({
          serverUpdatedAt: cursorSchema,
          ...(table === 'images' && PULLED_IMAGE_FIELDS),
        }),
      ),
    ),
  ),
  nextCursor: cursorSchema,
  hasMore: z.boolean(),
  purgeCursor: cursorSchema,
  totalCount: z.int().optional(),
});
