// An instant is an ISO string in UTC, and a calendar date is "YYYY-MM-DD". Both sort as text.
import { DateTime } from "luxon";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DATE_SPELLINGS = [
  "yyyy M d",
  "d M yyyy",
  "M d yyyy",
  "d MMM yyyy",
  "d MMMM yyyy",
  "MMM d yyyy",
  "MMMM d yyyy",
];

export const addTime = (instant, milliseconds) =>
  new Date(Date.parse(instant) + milliseconds).toISOString();

/** The earliest of the instants that are given. */
export const earliest = (...instants) => instants.filter(Boolean).sort()[0] ?? null;

export const dateIn = (instant, timeZone) =>
  DateTime.fromISO(instant, { zone: timeZone }).toISODate();

export const startOfDay = (date, timeZone) =>
  DateTime.fromISO(date, { zone: timeZone }).toUTC().toISO();

const onCalendar = (date) => DateTime.fromISO(date, { zone: "utc" });

export const addDays = (date, days) => onCalendar(date).plus({ days }).toISODate();

/** Today and the days before it, `days` in all. */
export function periodEndingToday({ now, timeZone, days }) {
  const to = dateIn(now, timeZone);
  return { from: addDays(to, 1 - days), to };
}

/** The weeks, Monday to Sunday, that a period touches. The first and last are cut to fit it. */
export function weeksOf(period) {
  const weeks = [];
  let from = period.from;
  while (from <= period.to) {
    const weekStart = onCalendar(from).startOf("week").toISODate();
    const to = earliest(addDays(weekStart, 6), period.to);
    weeks.push({ weekStart, from, to });
    from = addDays(to, 1);
  }
  return weeks;
}

/** Reads a calendar date as people spell it. Gives `{ value }` or `{ problem }`. */
export function readDate(typed) {
  const text = typed.trim();
  const parts = text.replace(/[\s,./-]+/g, " ");
  const readings = DATE_SPELLINGS.map((spelling) =>
    DateTime.fromFormat(parts, spelling, { zone: "utc", locale: "en-US" }),
  )
    .filter((date) => date.isValid && date.year >= 1000 && date.year < 9000)
    .map((date) => date.toISODate());

  const [value, other] = new Set(readings);
  if (!value) return { problem: "Enter a real date, such as 2027-03-31." };
  if (other) return { problem: `${text} can be read two ways. Write ${value} or ${other}.` };
  return { value };
}
