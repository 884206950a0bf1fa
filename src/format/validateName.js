export const MAX_NAME_LENGTH = 60;

/** Returns the message for a route, place or region `name` that is not valid, otherwise `null`. */
export function validateName(name) {
  const characterCount = [...name.trim()].length;
  if (characterCount === 0) return 'Enter a name.';
  if (characterCount > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer. This name has ${characterCount}.`;
  }
  return null;
}
