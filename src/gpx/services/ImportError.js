/**
 * A file that is refused as a whole.
 * `code` is 'tooLarge', 'archive', 'unsupported', 'malformed', 'empty', 'tooManyItems' or
 * 'tooManyPoints'.
 */
export class ImportError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
  }
}
