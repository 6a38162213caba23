/** Writes to logcat. `message` must not contain a phone number, a name or a Bluetooth address. */
export function logError(message: string, error: unknown): void {
  console.error(message, error);
}
