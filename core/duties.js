import { DANGEROUS_OCCURRENCE, DUTY_RULES } from "./dutyRules.js";
import { OUTCOMES } from "./people.js";

const SERIOUS_INJURY = 2;
const GRAVITY = { over_seven_days: 1, amputation: 3, eye_loss: 3, death: 4 };
const gravityOf = (duty) => GRAVITY[duty.event] ?? SERIOUS_INJURY;

function applies(rule, facts) {
  if (!rule.events.includes(facts.type)) return false;
  if (rule.who !== "anyone" && rule.who !== facts.who) return false;
  // An outcome whose time is unknown is taken to be inside the window.
  return !rule.windowEnd || !facts.happenedAt || facts.happenedAt <= rule.windowEnd(facts);
}

function listEvents(people, followUps) {
  const outcomes = people.flatMap((person) =>
    person.outcomes.map((outcome) => ({
      ...outcome,
      subjectId: person.id,
      who: person.relation === "public" ? "public" : "worker",
    })),
  );
  const occurrences = followUps
    .filter((entry) => entry.type === DANGEROUS_OCCURRENCE)
    .map((entry) => ({ type: entry.type, subjectId: entry.id, learntAt: entry.at }));
  return [...outcomes, ...occurrences];
}

/**
 * One call to the regulator covers a person's lesser outcomes too. "Not reportable" covers only
 * the outcome that it answers, and an earlier deadline is never hidden behind a later one.
 */
function covers(graver, lesser) {
  if (graver.key === lesser.key) return true;
  if (graver.subjectId !== lesser.subjectId || lesser.answer) return false;
  if (graver.answer) return graver.answer.type === "regulator_told";
  return graver.dueAt <= lesser.dueAt;
}

const byDeadline = (first, second) => first.dueAt.localeCompare(second.dueAt);

/**
 * What may be reportable, soonest deadline first. A duty's `answer` is the "regulator told" or
 * "not reportable" entry that settles it, or null while its clock runs.
 */
export function findDuties({ regulator, occurredAt, timeZone, people, followUps }) {
  const duties = listEvents(people, followUps).flatMap((event) => {
    const facts = { ...event, occurredAt, timeZone };
    const rule = DUTY_RULES[regulator].find((each) => applies(each, facts));
    if (!rule) return [];
    const key = `${event.subjectId}:${event.type}`;
    return {
      key,
      subjectId: event.subjectId,
      event: event.type,
      reason: OUTCOMES[event.type] ?? "Dangerous occurrence",
      citation: rule.citation,
      advice: rule.advice,
      dueAt: rule.deadline(facts),
      answer: followUps.findLast((entry) => entry.dutyKey === key) ?? null,
    };
  });

  duties.sort((first, second) => gravityOf(second) - gravityOf(first) || byDeadline(first, second));
  return duties
    .filter((duty, index) => !duties.slice(0, index).some((graver) => covers(graver, duty)))
    .sort(byDeadline);
}
