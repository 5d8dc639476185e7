// Field schemas shared by the record schemas, and so by forms and by restore.
import { z } from 'zod';

import { t } from '../i18n/translate';

const MAX_LINE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 5000;

const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('validation.tooLong', { count: maxLength }));
}

export function createRequiredTextSchema(
  missingMessage: string,
  maxLength = MAX_LINE_LENGTH,
): z.ZodString {
  return createTextSchema(maxLength).min(1, missingMessage);
}

/** Blank, null and absent values all parse to null. */
export function createOptionalTextSchema(
  maxLength = MAX_LINE_LENGTH,
): z.ZodType<string | null, string | null | undefined> {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** Null and absent values parse to null. */
export function createOptionalSchema<Value>(
  schema: z.ZodType<Value, Value>,
): z.ZodType<Value | null, Value | null | undefined> {
  return schema.nullish().transform((value) => value ?? null);
}

/** Null and absent values parse to `defaultValue`. */
export function createDefaultedSchema<Value>(
  schema: z.ZodType<Value, Value>,
  defaultValue: NoInfer<Value>,
): z.ZodType<Value, Value | null | undefined> {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

export const idSchema = z.string().min(1).max(MAX_LINE_LENGTH);

export const calendarDateSchema = z.iso.date(t('validation.invalidDate'));

/** Parses to UTC, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: t('validation.invalidDate') })
  .transform((timestamp) => new Date(timestamp).toISOString());

export const emailSchema = createTextSchema(MAX_LINE_LENGTH).regex(
  EMAIL_PATTERN,
  t('validation.invalidEmail'),
);

export const optionalEmailSchema = createOptionalTextSchema().pipe(emailSchema.nullable());

/** The name of a file in `photos/` or `attachments/`. It cannot address another directory. */
export const storedFileNameSchema = z
  .string()
  .regex(/^[\w-][\w.-]{0,127}$/, t('validation.invalidFileName'));
