import { describe, expect, test } from "vitest";
import { assessCase } from "../cases.js";
import { addTime, DAY, HOUR, MINUTE } from "../dates.js";
import { formOf } from "./support.js";

const OCCURRED = "2027-01-05T02:10:00.000Z";
const REPORTED = "2027-01-05T02:31:00.000Z";
const LEARNT = "2027-01-05T04:30:00.000Z";
const after = (milliseconds) => addTime(OCCURRED, milliseconds);

/** The case of one person hurt, with what was added after the first report. */
function assess(regulator, { relation = "employee", outcomes = [], followUps = [], ...fields }) {
  const form = formOf({
    kind: "incident",
    regulator,
    occurredAt: OCCURRED,
    submittedAt: REPORTED,
    receivedAt: REPORTED,
    people: [{ id: "tomas", relation, outcomes: outcomes.map((type) => ({ type })) }],
    followUps,
    ...fields,
  });
  return assessCase(form, "Europe/London");
}

const outcome = (type, fields, at = after(60 * DAY)) => ({
  type: "outcome",
  personId: "tomas",
  at,
  outcome: { type, ...fields },
});
const told = (event) => ({ type: "regulator_told", dutyKey: `tomas:${event}` });
const dismissed = (event) => ({ type: "not_reportable", dutyKey: `tomas:${event}` });
const occurrence = { type: "dangerous_occurrence", id: "hoist", at: LEARNT };

const deadlines = (assessment) => assessment.openDuties.map((duty) => [duty.citation, duty.dueAt]);
const openEvents = (assessment) => assessment.openDuties.map((duty) => duty.event);
const learntAt0430 = (regulator, type, relation) =>
  deadlines(assess(regulator, { relation, followUps: [outcome(type, { learntAt: LEARNT })] }));

test("a site without a regulator shows no deadline, even for a death", () => {
  expect(learntAt0430("none", "death")).toEqual([]);
});

describe("federal OSHA", () => {
  test("a death is due 8 hours after the firm learnt of it", () => {
    expect(learntAt0430("us_osha", "death")).toEqual([
      ["29 CFR 1904.39", "2027-01-05T12:30:00.000Z"],
    ]);
  });

  test.each([
    ["2027-02-04T23:59:00.000Z", ["death"]],
    ["2027-02-05T00:00:00.000Z", []],
  ])("a death at %s, at the end of the 30th day, opens %j", (happenedAt, events) => {
    expect(
      openEvents(assess("us_osha", { followUps: [outcome("death", { happenedAt })] })),
    ).toEqual(events);
  });

  describe.each(["admitted", "amputation", "eye_loss"])("the outcome %s", (type) => {
    const happening = (delay) =>
      assess("us_osha", { followUps: [outcome(type, { happenedAt: after(delay) })] });

    test("is due 24 hours after the firm learnt of it", () => {
      expect(learntAt0430("us_osha", type)).toEqual([
        ["29 CFR 1904.39", "2027-01-06T04:30:00.000Z"],
      ]);
    });

    test("counts at 24 hours after the incident", () => {
      expect(openEvents(happening(24 * HOUR))).toEqual([type]);
    });

    test("does not count a minute later", () => {
      expect(openEvents(happening(24 * HOUR + MINUTE))).toEqual([]);
    });
  });

  test.each(["observation", "fracture", "disfigurement"])("the outcome %s is no duty", (type) => {
    expect(learntAt0430("us_osha", type)).toEqual([]);
  });

  test.each([
    ["agency", 1],
    ["contractor", 1],
    [null, 1],
    ["public", 0],
  ])("the death of someone whose relation is %s opens %i duties", (relation, count) => {
    expect(learntAt0430("us_osha", "death", relation)).toHaveLength(count);
  });
});

describe("California", () => {
  test.each(["death", "admitted", "amputation", "eye_loss", "disfigurement"])(
    "the outcome %s is due 8 hours after the firm learnt of it",
    (type) => {
      expect(learntAt0430("california", type)).toEqual([["8 CCR 342", "2027-01-05T12:30:00.000Z"]]);
    },
  );

  test("an admission counts however long after the incident", () => {
    const followUps = [outcome("admitted", { happenedAt: after(40 * DAY) })];
    expect(openEvents(assess("california", { followUps }))).toEqual(["admitted"]);
  });

  test("observation alone is no duty", () => {
    expect(learntAt0430("california", "observation")).toEqual([]);
  });

  test("a member of the public's admission is no duty", () => {
    expect(learntAt0430("california", "admitted", "public")).toEqual([]);
  });
});

describe("Great Britain", () => {
  const TEN_DAYS = "2027-01-15T02:10:00.000Z";

  test.each(["employee", "public"])(
    "a death (%s) is due 10 days after the incident",
    (relation) => {
      expect(learntAt0430("great_britain", "death", relation)).toEqual([
        ["RIDDOR 2013, reg 6", TEN_DAYS],
      ]);
    },
  );

  describe.each([
    "fracture",
    "amputation",
    "eye_loss",
    "sight_loss",
    "crush",
    "serious_burn",
    "scalping",
    "unconscious",
    "enclosed_space",
  ])("the specified injury %s", (type) => {
    test("to a worker is due 10 days after the incident", () => {
      expect(learntAt0430("great_britain", type)).toEqual([["RIDDOR 2013, reg 4", TEN_DAYS]]);
    });

    test("to a member of the public is no duty by itself", () => {
      expect(learntAt0430("great_britain", type, "public")).toEqual([]);
    });
  });

  test("a member of the public taken to hospital is due in 10 days", () => {
    expect(learntAt0430("great_britain", "taken_to_hospital", "public")).toEqual([
      ["RIDDOR 2013, reg 5", TEN_DAYS],
    ]);
  });

  test.each(["taken_to_hospital", "admitted", "medical_treatment"])(
    "a worker's outcome %s is no duty by itself",
    (type) => {
      expect(learntAt0430("great_britain", type)).toEqual([]);
    },
  );

  test("a near miss that was a dangerous occurrence is due in 10 days", () => {
    const assessment = assess("great_britain", { kind: "near_miss", followUps: [occurrence] });
    expect(deadlines(assessment)).toEqual([["RIDDOR 2013, reg 7", TEN_DAYS]]);
  });

  test.each(["us_osha", "california"])(
    "a dangerous occurrence is no duty under %s",
    (regulator) => {
      expect(deadlines(assess(regulator, { followUps: [occurrence] }))).toEqual([]);
    },
  );

  test("a worker unfit for more than 7 days is due 15 days after the accident", () => {
    expect(learntAt0430("great_britain", "over_seven_days")).toEqual([
      ["RIDDOR 2013, reg 4", "2027-01-20T02:10:00.000Z"],
    ]);
  });

  test("a worker unfit for 7 days or fewer is no duty", () => {
    expect(learntAt0430("great_britain", "up_to_seven_days")).toEqual([]);
  });

  test("a member of the public unfit for more than 7 days is no duty", () => {
    expect(learntAt0430("great_britain", "over_seven_days", "public")).toEqual([]);
  });

  test("a deadline keeps its local time when the clocks go forward", () => {
    const lateEvening = "2027-03-25T23:30:00.000Z";
    const assessment = assess("great_britain", {
      outcomes: ["fracture"],
      occurredAt: lateEvening,
      receivedAt: lateEvening,
    });
    expect(assessment.openDuties[0].dueAt).toBe("2027-04-04T22:30:00.000Z");
  });
});

describe("where it is not said when the firm learnt", () => {
  test("an outcome in the first report runs from the report", () => {
    expect(assess("us_osha", { outcomes: ["admitted"] }).openDuties[0].dueAt).toBe(
      "2027-01-06T02:31:00.000Z",
    );
  });

  test("an outcome in a follow-up runs from the entry", () => {
    const { openDuties } = assess("us_osha", { followUps: [outcome("admitted", {}, LEARNT)] });
    expect(openDuties[0].dueAt).toBe("2027-01-06T04:30:00.000Z");
  });
});

describe("several outcomes", () => {
  test.each([told("admitted"), dismissed("admitted")])(
    "the answer $type stops the clock",
    (answer) => {
      expect(
        openEvents(assess("us_osha", { outcomes: ["admitted"], followUps: [answer] })),
      ).toEqual([]);
    },
  );

  test("two that are learnt together make one duty", () => {
    expect(openEvents(assess("us_osha", { outcomes: ["admitted", "amputation"] }))).toEqual([
      "amputation",
    ]);
  });

  test("a graver one after the regulator was told opens a new duty", () => {
    const followUps = [told("admitted"), outcome("death")];
    expect(openEvents(assess("us_osha", { outcomes: ["admitted"], followUps }))).toEqual(["death"]);
  });

  test("a lesser one after the regulator was told opens none", () => {
    const followUps = [told("fracture"), outcome("over_seven_days")];
    expect(openEvents(assess("great_britain", { outcomes: ["fracture"], followUps }))).toEqual([]);
  });

  test("a lesser one is not covered by a graver one's being found not reportable", () => {
    const followUps = [dismissed("fracture"), outcome("over_seven_days")];
    expect(openEvents(assess("great_britain", { outcomes: ["fracture"], followUps }))).toEqual([
      "over_seven_days",
    ]);
  });

  test("a graver one with a later deadline does not hide the earlier deadline", () => {
    const followUps = [outcome("death", {}, after(20 * HOUR))];
    expect(openEvents(assess("us_osha", { outcomes: ["admitted"], followUps }))).toEqual([
      "admitted",
      "death",
    ]);
  });

  test("one that is recorded again keeps its first deadline", () => {
    const assessment = assess("us_osha", {
      outcomes: ["admitted"],
      followUps: [outcome("admitted")],
    });
    expect(deadlines(assessment)).toEqual([["29 CFR 1904.39", "2027-01-06T02:31:00.000Z"]]);
  });

  test("telling the regulator of one person does not cover another", () => {
    const second = {
      type: "person",
      at: LEARNT,
      person: { id: "ines", outcomes: [{ type: "admitted" }] },
    };
    const { openDuties } = assess("us_osha", {
      outcomes: ["death"],
      followUps: [told("death"), second],
    });
    expect(openDuties.map((duty) => duty.subjectId)).toEqual(["ines"]);
  });
});
