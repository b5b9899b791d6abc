// What each regulator must be told of, and by when. Sources are in docs/incidents.md.
import { DateTime } from "luxon";
import { addTime, HOUR } from "./dates.js";

export const DANGEROUS_OCCURRENCE = "dangerous_occurrence";

const SPECIFIED_INJURIES = [
  "fracture",
  "amputation",
  "eye_loss",
  "sight_loss",
  "crush",
  "serious_burn",
  "scalping",
  "unconscious",
  "enclosed_space",
];

const incidentTime = ({ occurredAt, timeZone }) => DateTime.fromISO(occurredAt, { zone: timeZone });

const hoursFromLearning = (hours) => (facts) => addTime(facts.learntAt, hours * HOUR);
const hoursFromIncident = (hours) => (facts) => addTime(facts.occurredAt, hours * HOUR);

// Where the law counts in days, doubt falls on the side of reporting: a deadline keeps the
// incident's time of day, and a window runs to the end of its last day.
const daysFromIncident = (days) => (facts) => incidentTime(facts).plus({ days }).toUTC().toISO();
const endOfDayAfterIncident = (days) => (facts) =>
  incidentTime(facts).plus({ days }).endOf("day").toUTC().toISO();

const OSHA_ROUTES = "Call 1-800-321-6742 or an area office, or use their web form. Not by e-mail.";
const RIDDOR_ADVICE = "Notify the enforcing authority without delay, and report within 10 days.";

/** `who` is "worker", "public" or "anyone". A rule without `windowEnd` has no time window. */
export const DUTY_RULES = {
  none: [],
  us_osha: [
    {
      who: "worker",
      events: ["death"],
      windowEnd: endOfDayAfterIncident(30),
      deadline: hoursFromLearning(8),
      citation: "29 CFR 1904.39",
      advice: `Tell OSHA within 8 hours of learning of it. ${OSHA_ROUTES}`,
    },
    {
      who: "worker",
      events: ["admitted", "amputation", "eye_loss"],
      windowEnd: hoursFromIncident(24),
      deadline: hoursFromLearning(24),
      citation: "29 CFR 1904.39",
      advice: `Tell OSHA within 24 hours of learning of it. ${OSHA_ROUTES}`,
    },
  ],
  california: [
    {
      who: "worker",
      events: ["death", "admitted", "amputation", "eye_loss", "disfigurement"],
      deadline: hoursFromLearning(8),
      citation: "8 CCR 342",
      advice: "Tell Cal/OSHA at once, and at most 8 hours after learning of it.",
    },
  ],
  great_britain: [
    {
      who: "anyone",
      events: ["death"],
      deadline: daysFromIncident(10),
      citation: "RIDDOR 2013, reg 6",
      advice: RIDDOR_ADVICE,
    },
    {
      who: "worker",
      events: SPECIFIED_INJURIES,
      deadline: daysFromIncident(10),
      citation: "RIDDOR 2013, reg 4",
      advice: RIDDOR_ADVICE,
    },
    {
      who: "public",
      events: ["taken_to_hospital"],
      deadline: daysFromIncident(10),
      citation: "RIDDOR 2013, reg 5",
      advice: RIDDOR_ADVICE,
    },
    {
      who: "anyone",
      events: [DANGEROUS_OCCURRENCE],
      deadline: daysFromIncident(10),
      citation: "RIDDOR 2013, reg 7",
      advice: RIDDOR_ADVICE,
    },
    {
      who: "worker",
      events: ["over_seven_days"],
      deadline: daysFromIncident(15),
      citation: "RIDDOR 2013, reg 4",
      advice: "Report to the enforcing authority within 15 days of the accident.",
    },
  ],
};
