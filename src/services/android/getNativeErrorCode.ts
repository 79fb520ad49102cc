/** Returns the code of an Expo module's rejection, or an empty string for any other error. */
export function getNativeErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : '';
}
