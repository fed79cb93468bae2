/** One zone for each set of clock rules that rinks in the US and Canada commonly follow. */
const TIME_ZONE_LABELS: Record<string, string> = {
  'America/St_Johns': 'Newfoundland',
  'America/Halifax': 'Atlantic',
  'America/Toronto': 'Eastern (Canada)',
  'America/New_York': 'Eastern (US)',
  'America/Winnipeg': 'Manitoba',
  'America/Chicago': 'Central',
  'America/Regina': 'Saskatchewan',
  'America/Edmonton': 'Alberta',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Whitehorse': 'Yukon',
  'America/Vancouver': 'British Columbia',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

/** Returns the common zones from east to west, then `currentTimeZone` if it is not among them. */
export function listTimeZoneChoices(currentTimeZone: string): string[] {
  return [...new Set([...Object.keys(TIME_ZONE_LABELS), currentTimeZone])];
}

/** Returns "Atlantic" for a common zone, and the zone's city for any other. */
export function formatTimeZone(timeZone: string): string {
  return TIME_ZONE_LABELS[timeZone] ?? timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
}
