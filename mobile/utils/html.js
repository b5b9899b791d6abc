import escapeHtml from "escape-html";

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (Array.isArray(value)) return value.map(render).join("");
  if (value instanceof Markup) return value.text;
  return value || value === 0 ? escapeHtml(value) : "";
}

/** A template tag that escapes every value but its own results, so users' text stays text. */
export const html = (strings, ...values) =>
  new Markup(strings.map((string, index) => string + render(values[index])).join(""));
