// What is learnt after a first report, as entries that are added and never edited.
import { z } from "zod";
import { chosenId, id, instant, note, oneOf, optionalText, requiredText } from "./fields.js";
import { SEVERITIES } from "./forms.js";
import { LIMITS } from "./limits.js";
import { describePerson, OUTCOMES, outcomeSchema, personName, personSchema } from "./people.js";
import { hasRole, maySeeForm } from "./permissions.js";
import { futureProblem } from "./submission.js";

/** `role` is the least role that may add the entry. A worker sees only their own reports. */
export const FOLLOW_UP_TYPES = {
  note: { label: "Note", role: "worker" },
  person: { label: "Person hurt", role: "worker" },
  outcome: { label: "Outcome", role: "worker" },
  severity: { label: "Change of severity", role: "supervisor" },
  dangerous_occurrence: { label: "Dangerous occurrence", role: "supervisor" },
  cause: { label: "Cause", role: "supervisor" },
  regulator_told: { label: "Regulator told", role: "manager" },
  not_reportable: { label: "Not reportable", role: "manager" },
};

export const TELLING_METHODS = {
  phone: "By phone",
  web_form: "On their web form",
  in_person: "In person",
  other: "Another way",
};

export const dutyStanding = ({ answer }) =>
  answer ? FOLLOW_UP_TYPES[answer.type].label : "May be reportable";

export const mayAddFollowUp = (user, form, type) =>
  maySeeForm(user, form) && hasRole(user, FOLLOW_UP_TYPES[type].role);

const entry = (type, fields) =>
  z.object({ id, type: z.literal(type), at: instant, text: note, ...fields });

const neededText = (message) => requiredText(message, LIMITS.noteCharacters);
const dutyKey = requiredText("Say which duty this answers.");

export const followUpSchema = z.discriminatedUnion(
  "type",
  [
    entry("note", { text: neededText("Write the note.") }),
    entry("person", { person: personSchema }),
    entry("outcome", { personId: chosenId("Choose the person."), outcome: outcomeSchema }),
    entry("severity", { severity: oneOf(SEVERITIES, "Choose a severity.") }),
    entry("dangerous_occurrence", { text: neededText("Say what the occurrence was.") }),
    entry("cause", { text: neededText("Say what caused it.") }),
    entry("regulator_told", {
      dutyKey,
      toldAt: instant,
      method: oneOf(TELLING_METHODS, "Say how they were told."),
      reference: optionalText(LIMITS.nameCharacters),
    }),
    entry("not_reportable", { dutyKey, text: neededText("Say why it is not reportable.") }),
  ],
  `Choose one of: ${Object.keys(FOLLOW_UP_TYPES).join(", ")}.`,
);

/** What the phone checks beyond the schema. The server does not, for the clock may be wrong. */
export const followUpSchemaAt = (now) =>
  followUpSchema.superRefine((followUp, context) => {
    const times = [
      [["toldAt"], followUp.toldAt],
      [["outcome", "happenedAt"], followUp.outcome?.happenedAt],
      [["outcome", "learntAt"], followUp.outcome?.learntAt],
    ];
    for (const [path, time] of times) {
      const message = futureProblem(time, now());
      if (message) context.addIssue({ code: "custom", path, message });
    }
  });

function factsOf(followUp, { people, formatTime }) {
  switch (followUp.type) {
    case "person":
      return [describePerson(followUp.person)];
    case "outcome": {
      const { type, happenedAt, learntAt } = followUp.outcome;
      const person = people.find((each) => each.id === followUp.personId);
      return [
        `${personName(person)}: ${OUTCOMES[type]}`,
        happenedAt && `Happened ${formatTime(happenedAt)}`,
        learntAt && `Learnt of ${formatTime(learntAt)}`,
      ];
    }
    case "severity":
      return [`Now ${SEVERITIES[followUp.severity].toLowerCase()}`];
    case "regulator_told":
      return [
        `${TELLING_METHODS[followUp.method]}, ${formatTime(followUp.toldAt)}`,
        followUp.reference && `Reference ${followUp.reference}`,
      ];
    default:
      return [];
  }
}

/** What an entry says, in the same words on screen, in the PDF and in the CSV. */
export const describeFollowUp = (followUp, context) =>
  [...factsOf(followUp, context), followUp.text].filter(Boolean).join(". ");
