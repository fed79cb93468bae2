import { addLocalDays, type LocalDate } from '../time/localDate';

const SEASON_DAY_COUNT = 90;
const SPECIAL_EVENT_DAY_OFFSET = 14;

/** Returns a CSV file to start a schedule from, with weekly and dated examples from `today` on. */
export function buildImportTemplate(today: LocalDate): string {
  const endDate = addLocalDays(today, SEASON_DAY_COUNT);
  const eventDate = addLocalDays(today, SPECIAL_EVENT_DAY_OFFSET);
  return [
    'Title,Days,Date,End Date,Start Time,End Time,Sheet,Ages,Price',
    `Public Skate,Sat Sun,${today},${endDate},1:00 PM,2:50 PM,Pad A,All ages,$4`,
    `Stick & Puck,Mon Wed Fri,${today},${endDate},7:00 AM,8:00 AM,Pad B,13+,$8`,
    'Drop-in Hockey,Tuesday,,,9:15 PM,10:45 PM,Pad A,18+,"$12, goalies free"',
    `Family Skate,,${eventDate},,10:00 AM,11:30 AM,Pad A,,Free`,
    '',
  ].join('\r\n');
}
