const MOST_DIGITS = 15;

// One and a half in Paris, fifteen hundred in London.
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;

// Each captures the whole part, then the decimals.
const SPELLINGS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1500.5 and 1500,5
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d+))?$/, // 1 500,5
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d+))?$/, // 1,500.5
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d+))?$/, // 1.500,5
];

/** Reads a number as people type it. Gives `{ value }` in plain decimal text, or `{ problem }`. */
export function readNumber(typed) {
  const text = typed.trim();
  const isNegative = /^[-−–]/.test(text);
  const digits = text.replace(/^[-−–+]\s*/, "");

  if (AMBIGUOUS.test(digits)) {
    const readings = `${text.replace(",", "")} or ${text.replace(",", ".")}`;
    return { problem: `The comma in ${text} can be read two ways. Type ${readings}.` };
  }

  const match = SPELLINGS.map((spelling) => spelling.exec(digits)).find(Boolean);
  if (!match || !/\d/.test(digits)) return { problem: "Enter one number, such as 12, 1.5 or -18." };

  const whole = match[1].replace(/\D/g, "").replace(/^0+/, "") || "0";
  const decimals = match[2] ?? "";
  if (whole.length + decimals.length > MOST_DIGITS) {
    return { problem: `Use at most ${MOST_DIGITS} digits.` };
  }

  const fraction = decimals.replace(/0+$/, "");
  const size = fraction ? `${whole}.${fraction}` : whole;
  return { value: isNegative && size !== "0" ? `-${size}` : size };
}

/** A percentage to one decimal place, rounded half up in whole numbers to avoid float error. */
export function percentage(part, total) {
  if (total === 0) return null;
  return Math.floor((part * 2000 + total) / (total * 2)) / 10;
}
