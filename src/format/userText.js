import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

// XML 1.0 cannot hold these characters, so text that contains one could not be exported.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

/** Counts code points, so a character outside the basic plane counts once. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns `text` trimmed, composed (NFC), with `\n` line ends and no control characters. */
export function normalizeNote(text) {
  return text.replace(CONTROL_CHARACTERS, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Returns `text` as one normalised line. */
export function normalizeName(text) {
  return normalizeNote(text).replace(/\s+/g, ' ');
}

/** Cuts `text` to `maxLength` characters, the last of which is then an ellipsis. */
export function truncateText(text, maxLength) {
  const characters = Array.from(text);
  if (characters.length <= maxLength) return text;
  const keptText = characters.slice(0, maxLength - 1).join('');
  return `${keptText.trimEnd()}…`;
}

/** The name of a route or waypoint. */
export const nameSchema = z
  .string()
  .overwrite(normalizeName)
  .min(1, 'Enter a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

export const noteSchema = z
  .string()
  .overwrite(normalizeNote)
  .refine((note) => countCharacters(note) <= MAX_NOTE_LENGTH, 'Use 2,000 characters or fewer.');

/** Returns the first message that `schema` has for `value`, or `null` when it is valid. */
export function getValidationMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message ?? null;
}
