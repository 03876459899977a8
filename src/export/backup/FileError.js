/** A file that cannot be read or written. Its texts quote user data, so they are not in `message`. */
export class FileError extends Error {
  name = 'FileError';

  /** `explanation` is shown to the user, with `fileName` and `lineNumber` if they are set. */
  constructor(explanation, {fileName, lineNumber} = {}) {
    super('The file was refused; see explanation');
    Object.assign(this, {explanation, fileName, lineNumber});
  }
}

export const createDamageError = cause =>
  new FileError(`This backup is damaged: ${cause}. Try another copy of it.`);

/** Resolves to the result of `action`, and sets `fileName` on a `FileError` that it throws. */
export async function runWithFileName(fileName, action) {
  try {
    return await action();
  } catch (error) {
    throw error instanceof FileError ? Object.assign(error, {fileName}) : error;
  }
}

/** Returns the `{explanation, fileName, lineNumber}` to show for any `error`. */
export const describeFailure = (error, defaultExplanation) =>
  error instanceof FileError ? error : {explanation: defaultExplanation};
