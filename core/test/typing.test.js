import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readDate } from "../dates.js";
import { readNumber } from "../numbers.js";
import { diallable, siteSchema } from "../sites.js";
import { cleanText, countCharacters } from "../text.js";
import { SEED } from "./support.js";

describe("a number", () => {
  test.each([
    ["1.5", "1.5"],
    ["1,5", "1.5"],
    [" 12 ", "12"],
    ["0", "0"],
    ["-0,0", "0"],
    ["-18", "-18"],
    ["−18", "-18"],
    [",5", "0.5"],
    ["007", "7"],
    ["0,500", "0.5"],
    ["1.125", "1.125"],
    ["1 500", "1500"],
    ["1,500.25", "1500.25"],
    ["1.500,25", "1500.25"],
    ["1,500,000", "1500000"],
  ])("typed as %j is %s", (typed, value) => {
    expect(readNumber(typed)).toEqual({ value });
  });

  test("typed as 1,500 gets both readings and no guess", () => {
    expect(readNumber("1,500")).toEqual({
      problem: "The comma in 1,500 can be read two ways. Type 1500 or 1.500.",
    });
  });

  test.each(["1.2.3", "-", ".", "12 kg", "1e5", "0x10", "1 2", "Infinity"])(
    "typed as %j is refused",
    (typed) => {
      expect(readNumber(typed)).toEqual({ problem: "Enter one number, such as 12, 1.5 or -18." });
    },
  );

  test("that was accepted reads the same a second time", () => {
    const typing = fc.string({ unit: fc.constantFrom(..."0123456789,. -"), maxLength: 9 });
    fc.assert(
      fc.property(typing, (typed) => {
        const { value } = readNumber(typed);
        fc.pre(value !== undefined);
        expect(readNumber(value)).toEqual({ value });
      }),
      SEED,
    );
  });
});

describe("a date", () => {
  test.each([
    "2027-03-25",
    " 2027/3/25 ",
    "25.03.2027",
    "3/25/2027",
    "25 mar 2027",
    "March 25, 2027",
  ])("spelled %j is 25 March 2027", (typed) => {
    expect(readDate(typed)).toEqual({ value: "2027-03-25" });
  });

  test("spelled 01/02/2027 gets both readings and no guess", () => {
    expect(readDate("01/02/2027").problem).toBe(
      "01/02/2027 can be read two ways. Write 2027-02-01 or 2027-01-02.",
    );
  });

  test.each(["2027-02-30", "25/03/27", "soon"])("spelled %j is refused", (typed) => {
    expect(readDate(typed)).toEqual({ problem: "Enter a real date, such as 2027-03-31." });
  });
});

describe("text", () => {
  test("counts an emoji as one character", () => {
    expect(countCharacters("ok 🙂")).toBe(4);
  });

  test("is always storable once cleaned", () => {
    const unit = fc.constantFrom("a", "\u0000", "\ud83d", "\ude42", "\n");
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const cleaned = cleanText(text);
        expect(cleaned.isWellFormed() && !cleaned.includes("\u0000")).toBe(true);
      }),
      SEED,
    );
  });
});

test.each([
  ["+44 (0)20 7946 0000", "+442079460000"],
  ["(312) 555-0142", "3125550142"],
  ["\u202a+1 312.555.0142\u202c", "+13125550142"],
])("the emergency number %j is dialled as %s", (emergencyPhone, dialled) => {
  expect(diallable(siteSchema.parse({ name: "Yard", emergencyPhone }).emergencyPhone)).toBe(
    dialled,
  );
});
