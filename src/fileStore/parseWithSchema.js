import { InvalidFileError } from './InvalidFileError';

/** Returns `content` parsed by a Zod `schema`, or throws an error that names the first bad field. */
export function parseWithSchema(schema, content, fileName) {
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new InvalidFileError(`${fileName} is invalid at "${path.join('.')}": ${message}.`);
}

/** Returns the members of `items` that match `schema`, parsed; the others are dropped. */
export function parseValidItems(schema, items) {
  return items
    .map((item) => schema.safeParse(item))
    .filter((result) => result.success)
    .map((result) => result.data);
}
