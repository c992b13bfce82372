/** "New York", from "America/New_York" */
export function formatTimeZoneCity(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}
