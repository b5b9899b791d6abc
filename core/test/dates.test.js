import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, periodEndingToday, startOfDay, weeksOf } from "../dates.js";
import { SEED } from "./support.js";

test("30 days are the organisation's today and the 29 before", () => {
  const period = periodEndingToday({
    now: "2027-03-30T12:00:00.000Z",
    timeZone: "Pacific/Auckland",
    days: 30,
  });
  expect(period).toEqual({ from: "2027-03-02", to: "2027-03-31" });
});

test("a day whose midnight is skipped by the clocks starts at one o'clock", () => {
  expect(startOfDay("2023-09-03", "America/Santiago")).toBe("2023-09-03T04:00:00.000Z");
});

test("a period's weeks cover each of its days once", () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(89), (offset, length) => {
      const from = addDays("2025-01-01", offset);
      const to = addDays(from, length);
      const weeks = weeksOf({ from, to });
      const daysAfter = weeks.map((week) => addDays(week.to, 1));
      expect([...weeks.map((week) => week.from), addDays(to, 1)]).toEqual([from, ...daysAfter]);
    }),
    SEED,
  );
});
