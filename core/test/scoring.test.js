import fc from "fast-check";
import { expect, test } from "vitest";
import { percentage } from "../numbers.js";
import { scoreForm } from "../scoring.js";
import { answersTo, question, SEED, templateOf } from "./support.js";

function score(weights, values, fields) {
  const template = templateOf(
    weights.map((weight) => question({ weight, failAnswer: "no" })),
    fields,
  );
  return scoreForm(template, answersTo(template, values));
}

function scoreOne(fields, value) {
  const template = templateOf([question({ weight: 5, ...fields })]);
  return scoreForm(template, answersTo(template, [value])).score;
}

test("failing 5 of 20 points scores 75 and misses a pass mark of 80", () => {
  expect(score([5, 5, 10], ["no", "yes", "yes"])).toMatchObject({ score: 75, passed: false });
});

test.each(["na", "", "  "])("the answer %j leaves both totals", (value) => {
  expect(score([5, 5, 5], [value, "no", "yes"]).score).toBe(50);
});

test("a failed critical question fails a form that scores 83.3", () => {
  const result = score([10, 10, 10, 10, 10, 10], ["no", "yes", "yes", "yes", "yes", "yes"]);
  expect(result).toMatchObject({ score: 83.3, passed: false, criticalFail: true });
});

test("with nothing possible there is no score or result", () => {
  expect(score([5, 10], ["na", "na"])).toMatchObject({ score: null, passed: null });
});

test("a template that is not scored has no result, even on a question of weight 10", () => {
  expect(score([10], ["no"], { scored: false })).toMatchObject({
    score: null,
    passed: null,
    criticalFail: false,
  });
});

test("188 of 209 rounds to 90.0 before it is compared with a pass mark of 90", () => {
  const values = Array.from({ length: 209 }, (_, index) => (index < 188 ? "yes" : "no"));
  expect(score(Array(209).fill(1), values, { passMark: 90 })).toMatchObject({
    score: 90,
    passed: true,
  });
});

test("23 of 80 rounds up to 28.8", () => {
  expect(percentage(23, 80)).toBe(28.8);
});

test("the failing answer may be yes", () => {
  expect(scoreOne({ failAnswer: "yes" }, "yes")).toBe(0);
});

test("a choice's own N/A option earns no points", () => {
  expect(
    scoreOne({ type: "choice", options: ["Good", "Poor", "N/A"], failAnswer: "Poor" }, "N/A"),
  ).toBeNull();
});

test("a percentage is never more than half a tenth from the exact value", () => {
  const fraction = fc
    .integer({ min: 1, max: 5000 })
    .chain((total) => fc.tuple(fc.nat(total), fc.constant(total)));
  fc.assert(
    fc.property(fraction, ([part, total]) => {
      const errorInHalfTenths = Math.round(percentage(part, total) * 10) * 2 * total - part * 2000;
      expect(errorInHalfTenths > -total && errorInHalfTenths <= total).toBe(true);
    }),
    SEED,
  );
});

test("mending a failed answer never lowers the score", () => {
  const rows = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 10 }), fc.constantFrom("yes", "no", "na")),
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10 }), rows, (weight, others) => {
      const weights = [weight, ...others.map((row) => row[0])];
      const scoreWith = (value) => score(weights, [value, ...others.map((row) => row[1])]).score;
      expect(scoreWith("yes")).toBeGreaterThanOrEqual(scoreWith("no"));
    }),
    SEED,
  );
});
