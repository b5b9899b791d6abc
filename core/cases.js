// A case is a first report together with everything that its follow-ups have added.
import { z } from "zod";
import { earliest } from "./dates.js";
import { findDuties } from "./duties.js";
import { note } from "./fields.js";
import { isReport } from "./forms.js";
import { unknownPerson } from "./people.js";

export const closingSchema = z.object({ reason: note });

/** The firm knew of an outcome by the time that it was written down, at the latest. */
const learntBy = (outcomes, writtenAt) =>
  outcomes.map((outcome) => ({ ...outcome, learntAt: earliest(outcome.learntAt, writtenAt) }));

function currentPeople(form, reportedAt) {
  const people = new Map();
  function add(details, outcomes) {
    const known = people.get(details.id) ?? unknownPerson(details.id);
    people.set(details.id, { ...known, ...details, outcomes: [...known.outcomes, ...outcomes] });
  }

  for (const person of form.people) add(person, learntBy(person.outcomes, reportedAt));
  for (const entry of form.followUps) {
    if (entry.type === "person") add(entry.person, learntBy(entry.person.outcomes, entry.at));
    if (entry.type === "outcome") add({ id: entry.personId }, learntBy([entry.outcome], entry.at));
  }
  return [...people.values()];
}

/** Where a submitted form stands today: its severity, people, duties, and what makes it urgent. */
export function assessCase(form, timeZone) {
  const reportedAt = earliest(form.submittedAt, form.receivedAt);
  const people = currentPeople(form, reportedAt);
  const severity = form.followUps.findLast((entry) => entry.severity)?.severity ?? form.severity;
  const duties = findDuties({
    regulator: form.regulator,
    occurredAt: earliest(form.occurredAt ?? reportedAt, form.receivedAt),
    timeZone,
    people,
    followUps: form.followUps,
  });
  const openDuties = duties.filter((duty) => !duty.answer);

  const urgentReasons = openDuties.map((duty) => duty.key);
  if (severity === "high") urgentReasons.push("high severity");
  if (form.criticalFail) urgentReasons.push("critical fail");

  const needsClosing = form.kind === "incident" || duties.length > 0;
  const hasEnded = needsClosing
    ? Boolean(form.closedAt) && openDuties.length === 0
    : form.status === "signed_off";
  const isOpen = isReport(form) && !hasEnded;

  return { severity, people, duties, openDuties, urgentReasons, needsClosing, isOpen };
}

/** The first thing that anyone but its author did with a report, or null while nobody has. */
export const firstSighting = (form) =>
  form.history.find((entry) => entry.userId !== form.authorId) ?? null;
