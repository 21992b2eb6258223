import { VARIANTS } from "@cardloft/rules/cards";
import {
  CONDITIONS,
  LANGUAGES,
  MAX_BINDER_LENGTH,
  MAX_ENTRY_QUANTITY,
  MAX_NOTES_LENGTH,
} from "@cardloft/rules/collection";
import { z } from "zod";

/** `minimumQuantity` is 0 for an existing entry, which that quantity deletes. */
export function createEntrySchema(minimumQuantity: 0 | 1) {
  const quantityMessage = `Enter a whole number from ${minimumQuantity} to ${MAX_ENTRY_QUANTITY}.`;
  return z.object({
    quantity: z
      .string()
      .trim()
      .regex(/^\d+$/, quantityMessage)
      .transform(Number)
      .pipe(
        z
          .number(quantityMessage)
          .min(minimumQuantity, quantityMessage)
          .max(MAX_ENTRY_QUANTITY, quantityMessage),
      ),
    variant: z.enum(VARIANTS),
    condition: z.enum(CONDITIONS),
    language: z.enum(LANGUAGES),
    binder: z
      .string()
      .trim()
      .max(MAX_BINDER_LENGTH, `Use at most ${MAX_BINDER_LENGTH} characters.`),
    notes: z.string().max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters.`),
    isProxy: z.boolean(),
    isVirtual: z.boolean(),
  });
}

export type EntryFormInput = z.input<ReturnType<typeof createEntrySchema>>;
export type EntryFormOutput = z.output<ReturnType<typeof createEntrySchema>>;
