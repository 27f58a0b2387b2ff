/** Returns a formatter to `YYYY-MM-DD HH:mm:ss` in `timeZone`, which Excel reads as a time. */
export function createTimestampFormatter(timeZone: string): (timestamp: string | null) => string {
  // The Swedish locale uses this format.
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return (timestamp) => (timestamp === null ? '' : format.format(new Date(timestamp)));
}
