export function createFileError(message: string): Error {
  return new Error(message);
}
