import { TIME_ZONE } from '@beehive-seats/core/time';
import ical from 'node-ical';
import { badFile } from '../file-body.js';

const MAX_EVENTS = 2000;
const MAX_TEXT = 500;

/**
 * node-ical forgets line numbers, rolls February 31 into March, reads a time with no zone in the server's own, and
 * merges events by UID. So each event is handed to it with its line and its start as written, a zone, and no UID.
 */
function annotate(text) {
  const zone = /^X-WR-TIMEZONE:([\w/+-]+)/m.exec(text)?.[1] ?? TIME_ZONE;
  let next = 1;
  return text.split(/\n(?![ \t])/).map((folded) => {
    const line = next;
    next += folded.split('\n').length;
    const property = folded.replace(/\n[ \t]/g, '').trimEnd();

    if (property === 'BEGIN:VEVENT') return `${property}\nX-LINE:${line}`;
    if (/^UID[:;]/i.test(property)) return '';
    if (!/^DTSTART[:;]/.test(property)) return property;
    const written = property.split(':').at(-1);
    const isFloating = /T\d{6}$/.test(written) && !property.includes('TZID=');
    return `X-WRITTEN-START:${written}\n${isFloating ? `DTSTART;TZID=${zone}:${written}` : property}`;
  });
}

// A property that has parameters comes as `{params, val}`.
const textOf = (property = '') =>
  String(property.val ?? property)
    .slice(0, MAX_TEXT)
    .replace(/\s+/g, ' ')
    .trim();

function parse(text) {
  try {
    return Object.values(ical.sync.parseICS(annotate(text).join('\n')));
  } catch {
    throw badFile(null, 'We couldn’t read this calendar. Download it again.');
  }
}

export function readCalendarEvents(text) {
  const begun = text.match(/^BEGIN:VEVENT\b/gm)?.length ?? 0;
  if (begun === 0) throw badFile(null, 'This file has no calendar events. Is it an .ics file?');
  if (begun > MAX_EVENTS) throw badFile(null, `A calendar may have ${MAX_EVENTS} events at most.`);

  const events = parse(text).filter((component) => component?.type === 'VEVENT');
  if (events.length !== begun || !/^END:VCALENDAR/m.test(text)) {
    throw badFile(null, 'This calendar is cut short or damaged. Download it again.');
  }
  return events.map((event) => ({
    line: Number(event.LINE),
    summary: textOf(event.summary),
    description: textOf(event.description),
    location: textOf(event.location),
    status: textOf(event.status),
    start: event.start,
    writtenStart: textOf(event['WRITTEN-START']),
    repeats: Boolean(event.rrule ?? event.rdate),
  }));
}
