import { foldText } from '@fresh-sheet/domain/text/foldText';
import { WEEKDAYS, type Weekday } from '@fresh-sheet/domain/time/localDate';

/** In the order of `WEEKDAYS`. Any prefix that fits only one name of a language is accepted. */
const DAY_NAMES_BY_LANGUAGE = [
  ['mondays', 'tuesdays', 'wednesdays', 'thursdays', 'fridays', 'saturdays', 'sundays'],
  ['lundis', 'mardis', 'mercredis', 'jeudis', 'vendredis', 'samedis', 'dimanches'],
];

const PHRASE_EXPANSIONS: [RegExp, string][] = [
  [/\b(daily|every ?day|tous les jours)\b/g, 'mon to sun'],
  [/\bweekdays?\b/g, 'mon to fri'],
  [/\bweekends?\b/g, 'sat sun'],
  [/\bmwf\b/g, 'mon wed fri'],
  [/\bt ?th\b/g, 'tue thu'],
  [/\bweds\b/g, 'wed'],
  [/\b(through|thru|au)\b/g, 'to'],
  [/\b(every|and|et|du|les?)\b/g, ''],
];

function findDayIndex(word: string): number | null {
  for (const names of DAY_NAMES_BY_LANGUAGE) {
    const [name, otherName] = names.filter((dayName) => dayName.startsWith(word));
    if (name && !otherName) return names.indexOf(name);
    if (name) return null;
  }
  return null;
}

/** Reads "Tuesdays", "Mon/Wed/Fri", "Mon-Fri" or "Weekends". Returns null for anything else. */
export function parseWeekdays(text: string): Weekday[] | null {
  let phrase = foldText(text.replace(/[-–—]/g, ' to '));
  for (const [pattern, expansion] of PHRASE_EXPANSIONS) phrase = phrase.replace(pattern, expansion);
  // "Mon-Wed-Fri" is a list, although "Mon-Wed" is a range.
  if (/ to \w+ to /.test(phrase)) phrase = phrase.replaceAll(' to ', ' ');

  const weekdays = new Set<Weekday>();
  for (const [, firstWord = '', lastWord = firstWord] of phrase.matchAll(/(\w+)(?: to (\w+))?/g)) {
    const firstIndex = findDayIndex(firstWord);
    const lastIndex = findDayIndex(lastWord);
    if (firstIndex === null || lastIndex === null) return null;
    const endIndex = lastIndex + (lastIndex < firstIndex ? WEEKDAYS.length : 0);
    for (const weekday of [...WEEKDAYS, ...WEEKDAYS].slice(firstIndex, endIndex + 1)) {
      weekdays.add(weekday);
    }
  }
  return weekdays.size > 0 ? [...weekdays] : null;
}
