/** Returns the city of an IANA id, such as "New York". Zone names from `Intl` are unreliable on Hermes. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
