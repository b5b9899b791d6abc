// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER = /[\u0000-\u0008\u000B\u000C\u000E-\u001F]/g;
const WHOLE_PAIR_OR_HALF = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Drops control characters and halves of emoji. PostgreSQL can store neither NUL nor a half. */
export const cleanText = (text) =>
  text.replace(CONTROL_CHARACTER, "").replace(WHOLE_PAIR_OR_HALF, "$1");

export const isBlank = (text) => cleanText(text ?? "").trim() === "";

/** Counts code points, which every JavaScript engine does alike. */
export const countCharacters = (text) => [...cleanText(text).trim()].length;

/** The form in which two texts are compared: letter case and spacing make no difference. */
export const comparable = (text) => text.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();

export const formatCount = (count) => count.toLocaleString("en-US");

export function lengthProblem(text, limit) {
  if (text.length <= limit) return null;
  const count = countCharacters(text);
  if (count <= limit) return null;
  return `Use at most ${formatCount(limit)} characters. This has ${formatCount(count)}.`;
}

/** countOf(1, "photo") is "1 photo", and countOf(2, "photo") is "2 photos". */
export function countOf(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
