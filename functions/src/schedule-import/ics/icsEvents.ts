import { type ParameterValue, parseICS, type VEvent } from 'node-ical';
import { InputFileError } from '../../tables/inputFileError';
import { MAX_TEXT_LENGTH } from '../fileSession';

/** A time with no zone, or with one that Outlook made up. node-ical would use the host's zone. */
const FLOATING_TIME_PATTERN =
  /^(DTSTART|DTEND|EXDATE|RECURRENCE-ID)(?:;VALUE=DATE-TIME|;TZID="?(?:Customized|tzone:).*)?:(\d{8}T\d{6}(?:,.*)?)$/gm;
const SUMMARY_PATTERN = /^SUMMARY[^:\n]*:(.*)$/m;
const DATE_ONLY_UNTIL_PATTERN = /\bUNTIL=\d{8}\b/;
const UNSUPPORTED_PROPERTY_PATTERN = /^(RDATE|EXRULE)\b|\bRANGE=THISANDFUTURE\b/m;

interface EventBlock {
  rowNumber: number;
  text: string;
}

export interface IcsEvent {
  /** The line on which the event begins. */
  rowNumber: number;
  event: VEvent;
}

/** Cuts a calendar into its events, so that each has a line number and a fault spoils only one. */
export function splitEventBlocks(calendarText: string): EventBlock[] {
  if (!/^BEGIN:VCALENDAR/m.test(calendarText)) {
    throw new InputFileError('This is not a calendar (.ics) file.');
  }
  if (!/^END:VCALENDAR/m.test(calendarText)) {
    throw new InputFileError('This calendar file is incomplete. Export it again.');
  }

  const lines = calendarText.split(/\r\n|\r|\n/);
  const blocks: EventBlock[] = [];
  let beginIndex = 0;
  for (const [lineIndex, line] of lines.entries()) {
    if (line.startsWith('BEGIN:VEVENT')) beginIndex = lineIndex;
    if (!line.startsWith('END:VEVENT')) continue;
    blocks.push({
      rowNumber: beginIndex + 1,
      text: lines.slice(beginIndex, lineIndex + 1).join('\n'),
    });
    beginIndex = lineIndex;
  }
  return blocks;
}

function parseEventText(text: string): VEvent | undefined {
  try {
    return Object.values(parseICS(text)).find((component) => component?.type === 'VEVENT');
  } catch (cause) {
    throw new InputFileError('Its dates or its repeat rule are not valid.', { cause });
  }
}

function unfoldLines(text: string): string {
  return text.replace(/\n[ \t]/g, '');
}

/** Returns the title of an event that may not be parseable, or an empty string. */
export function findEventTitle({ text }: EventBlock): string {
  return SUMMARY_PATTERN.exec(unfoldLines(text))?.[1] ?? '';
}

/** Parses one event, reading its floating times in `timeZone`. Throws `InputFileError`. */
export function parseEventBlock({ rowNumber, text }: EventBlock, timeZone: string): IcsEvent {
  const zonedText = unfoldLines(text)
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(FLOATING_TIME_PATTERN, `$1;TZID=${timeZone}:$2`)
    .replace(DATE_ONLY_UNTIL_PATTERN, '$&T235959');

  const [unsupportedProperty] = UNSUPPORTED_PROPERTY_PATTERN.exec(zonedText) ?? [];
  if (unsupportedProperty) {
    throw new InputFileError(`It repeats in a way that we can't read (${unsupportedProperty}).`);
  }
  const event = parseEventText(zonedText);
  if (!event) throw new InputFileError('This event is incomplete.');
  return { rowNumber, event };
}

export function getPropertyText(value: ParameterValue | undefined): string {
  const text = typeof value === 'object' ? value.val : value;
  return String(text ?? '')
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
}
