/** A file arrived but is not what the file store format describes. */
export class InvalidFileError extends Error {
  constructor(message) {
    super(message);
    this.name = 'InvalidFileError';
  }
}
