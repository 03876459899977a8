import * as z from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MAX_RECEIPT_LENGTH = 16_000;

/** Parses to the normalized address, which identifies an account. */
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email());

const codeSchema = z.string().regex(/^\d{6}$/, 'Expected 6 digits');

export const codeRequestSchema = z.object({email: emailSchema});

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
});

export const logoutRequestSchema = z
  .object({all: z.boolean().optional()})
  .nullable();

export const deleteAccountRequestSchema = z.object({code: codeSchema});

export const createPurchaseRequestSchema = storeNames =>
  z.object({
    store: z.enum(storeNames),
    receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
  });
