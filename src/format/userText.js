import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

// XML 1.0 cannot hold these characters, so text that contains one could not be exported.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFE\uFFFF]/g;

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

/** Returns the message for a route, place or region `name` that is not valid, otherwise `null`. */
export function validateName(name) {
  const characterCount = [...name.trim()].length;
  if (characterCount === 0) return 'Enter a name.';
  if (characterCount > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer. This name has ${characterCount}.`;
  }
  return null;
}

/** Returns the message for a `note` that is too long, otherwise `null`. */
export function validateNote(note) {
  return [...note.trim()].length > MAX_NOTE_LENGTH ? 'Use 2,000 characters or fewer.' : null;
}

/** Normalises a name and applies `validateName`, for storing it. */
export const nameSchema = z
  .string()
  .overwrite(normalizeName)
  .refine((name) => !validateName(name), 'name must have 1 to 60 characters');
