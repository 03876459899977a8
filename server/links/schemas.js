import * as z from 'zod';
import {MAX_ENTRY_LENGTH, MAX_IMAGE_SIDE_PX} from '../../common/limits.js';
import {
  isWithinSnapshotLimits,
  MAX_SNAPSHOT_ENTRY_COUNT,
  MAX_SNAPSHOT_IMAGE_COUNT,
  MAX_SNAPSHOT_TEXT_LENGTH,
} from '../../common/snapshot_limits.js';
import {idSchema} from '../../common/sync_schemas.js';
import {replaceUnstorableCharacters} from '../../common/text.js';
import {THEMES} from '../../common/themes.js';

/** 128 bits in base64url. */
const linkIdSchema = z.string().regex(/^[\w-]{22}$/);

// Checks the length first; `z.array(item).max(length)` would validate every item before it.
const createArraySchema = (itemSchema, maxLength) =>
  z.array(z.unknown()).max(maxLength).pipe(z.array(itemSchema));

const sideSchema = z.int().min(1).max(MAX_IMAGE_SIDE_PX);

const entrySchema = z.object({
  day: z.iso.date(),
  time: z
    .string()
    .regex(/^\+?\d{1,2}(:\d\d){1,2}( [AP]M)?$/)
    .nullable(),
  text: z.string().max(MAX_ENTRY_LENGTH).transform(replaceUnstorableCharacters),
  images: createArraySchema(
    z.object({id: idSchema, width: sideSchema, height: sideSchema}),
    MAX_SNAPSHOT_IMAGE_COUNT,
  ),
});

export const linkRequestSchema = z.object({
  noteId: idSchema,
  snapshot: z
    .object({
      theme: z.enum(Object.keys(THEMES)),
      entries: createArraySchema(entrySchema, MAX_SNAPSHOT_ENTRY_COUNT).refine(
        entries => entries.length > 0,
        'Expected at least one entry',
      ),
    })
    .refine(isWithinSnapshotLimits, {
      error: `Expected at most ${MAX_SNAPSHOT_TEXT_LENGTH} characters and ${MAX_SNAPSHOT_IMAGE_COUNT} images`,
      when: ({issues}) => issues.length === 0,
    }),
});

export const linkParamsSchema = z.object({id: linkIdSchema});
export const imageParamsSchema = linkParamsSchema.extend({imageId: idSchema});
