/** A fault in the config or a source file. The command prints its message without a stack. */
export class PublishError extends Error {
  name = 'PublishError';
}

/** Formats the first issues of a zod error as `path: message` lines. */
export function formatIssues(zodError) {
  return zodError.issues
    .slice(0, 10)
    .map(({ path, message }) => (path.length > 0 ? `field ${path.join('.')}: ${message}` : message))
    .join('\n');
}
