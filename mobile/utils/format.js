// Instants are shown in the phone's time zone. Calendar dates have none.
import { YES_NO } from "@handrail/core/answers.js";
import { DAY, HOUR, MINUTE } from "@handrail/core/dates.js";
import { formatPercent } from "@handrail/core/scoring.js";
import { countOf } from "@handrail/core/text.js";
import { DateTime } from "luxon";

const read = (iso) => DateTime.fromISO(iso, { locale: "en-US" });
const isToday = (time) => time.hasSame(DateTime.now(), "day");

export const formatDate = (iso) => read(iso).toFormat("d MMM yyyy");

export const formatShortDate = (iso) => read(iso).toFormat("d MMM");

export function formatMoment(instant) {
  const time = read(instant);
  if (isToday(time)) return time.toFormat("'Today', HH:mm");
  return time.toFormat(time.hasSame(DateTime.now(), "year") ? "d MMM, HH:mm" : "d MMM yyyy, HH:mm");
}

/** For the middle of a sentence: the time alone if it is today's. */
export function formatTime(instant) {
  const time = read(instant);
  return isToday(time) ? time.toFormat("HH:mm") : formatMoment(instant);
}

/** Rounded down, so that it never promises more time than there is. */
export function formatTimeLeft(dueAt, now) {
  const left = Date.parse(dueAt) - Date.parse(now);
  if (left < 0) return "Deadline passed";
  if (left >= 2 * DAY)
    return `${Math.floor(left / DAY)} d ${Math.floor((left % DAY) / HOUR)} h left`;
  const minutes = `${Math.floor((left % HOUR) / MINUTE)} min left`;
  return left >= HOUR ? `${Math.floor(left / HOUR)} h ${minutes}` : minutes;
}

export function formatAnswer(question, answer, photos) {
  if (question.type === "photo")
    return photos.length > 0 ? countOf(photos.length, "photo") : "No photo";
  if (!answer?.value) return "Not answered";
  if (question.type === "yesno") return YES_NO[answer.value];
  return question.type === "date" ? formatDate(answer.value) : answer.value;
}

export function formatCoordinates({ lat, lng, accuracyM }) {
  if (lat === null || lng === null) return null;
  const accuracy =
    accuracyM === null ? "" : ` ${keptTogether(`(within ${Math.ceil(accuracyM)} m)`)}`;
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}${accuracy}`;
}

export const formatRate = (rate) => (rate === null ? "–" : formatPercent(rate));

const LONGEST_UNBROKEN_PART = 20;

/** A short part, such as a date or a citation, is not broken across lines. */
const keptTogether = (part) =>
  part.length <= LONGEST_UNBROKEN_PART ? part.replaceAll(" ", "\u00A0") : part;

export const joinParts = (...parts) => parts.filter(Boolean).map(keptTogether).join("\u00A0· ");
