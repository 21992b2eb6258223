import { z } from "zod";

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt's limit. */
const MAX_PASSWORD_BYTE_COUNT = 72;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 30;

function countCodePoints(text: string): number {
  return [...text].length;
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your email address.")
  .max(MAX_EMAIL_LENGTH, "That email address is too long.")
  .regex(z.regexes.unicodeEmail, "That doesn't look like an email address.");

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTE_COUNT,
    "That password is too long. Use a shorter one.",
  );

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name.")
  .refine(
    (name) => countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH,
    `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  )
  .regex(/^[^@\p{Cc}]*$/u, "Use a name without “@”, since other players see it.");
