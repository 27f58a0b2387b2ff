/** A version 4 UUID. `crypto.randomUUID` is missing over plain HTTP, as on a development LAN. */
export function generateMessageId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
