import { assessCase } from "@handrail/core/cases.js";
import { describeFollowUp, dutyStanding, FOLLOW_UP_TYPES } from "@handrail/core/followUps.js";
import { FORM_STATUSES, KINDS, SEVERITIES } from "@handrail/core/forms.js";
import { describePerson } from "@handrail/core/people.js";
import { isCritical, resultLabel, scoreForm } from "@handrail/core/scoring.js";
import { stringify } from "csv-stringify";
import { DateTime } from "luxon";

// Excel holds 32,767 characters in a cell, and spills the rest into the rows below.
const MOST_CELL_CHARACTERS = 32_000;

const COLUMNS = {
  date: "Date",
  kind: "Kind",
  template: "Form",
  site: "Site",
  author: "Author",
  status: "Status",
  score: "Score",
  result: "Result",
  failedQuestions: "Failed questions",
  severity: "Severity",
  notes: "Notes",
  location: "Location",
  latitude: "Latitude",
  longitude: "Longitude",
  people: "People hurt",
  duties: "Reporting duties",
  followUps: "Follow-up",
  confidential: "For managers only",
  received: "Received",
  signedOff: "Signed off",
  signedOffBy: "Signed off by",
  closed: "Closed",
  id: "Reference",
};

function fitCell(text) {
  if (text.length <= MOST_CELL_CHARACTERS) return text;
  return `${text.slice(0, MOST_CELL_CHARACTERS)} [Cut to fit one cell. The form's PDF has it all.]`;
}

/** Excel needs the byte-order mark to read UTF-8, and would run a cell that starts with "=". */
export const createCsvWriter = () =>
  stringify({
    columns: COLUMNS,
    header: true,
    bom: true,
    record_delimiter: "windows",
    quoted_string: true,
    escape_formulas: true,
    cast: { string: fitCell },
  });

function failedQuestionLines(form, template) {
  return scoreForm(template, form.answers).failedQuestions.map((question) => {
    const { note } = form.answers.find((answer) => answer.questionId === question.id);
    const mark = isCritical(template, question) && "(Critical)";
    return [question.text, mark, note && `Note: ${note}`].filter(Boolean).join(" ");
  });
}

/** One form as one row. Times are the organisation's. */
export function toCsvRow(form, template, timeZone) {
  const formatTime = (instant) =>
    instant && DateTime.fromISO(instant, { zone: timeZone }).toFormat("yyyy-MM-dd HH:mm");
  const { severity, people, duties } = assessCase(form, timeZone);
  const signOff = form.history.find((entry) => entry.type === "signed_off");

  const dutyLine = (duty) =>
    `${duty.reason} (${duty.citation}), due ${formatTime(duty.dueAt)}: ${dutyStanding(duty)}`;
  const followUpLine = (entry) =>
    `${formatTime(entry.at)}, ${entry.userName}, ${FOLLOW_UP_TYPES[entry.type].label}: ${describeFollowUp(entry, { people, formatTime })}`;

  return {
    date: formatTime(form.countedAt),
    kind: KINDS[form.kind],
    template: form.templateName,
    site: form.siteName,
    author: form.authorName,
    status: FORM_STATUSES[form.status],
    score: form.score,
    result: template.scored ? resultLabel(form) : null,
    failedQuestions: failedQuestionLines(form, template).join("\n"),
    severity: SEVERITIES[severity],
    notes: form.notes,
    location: form.locationText,
    latitude: form.lat,
    longitude: form.lng,
    people: people.map(describePerson).join("\n"),
    duties: duties.map(dutyLine).join("\n"),
    followUps: form.followUps.map(followUpLine).join("\n"),
    confidential: form.confidential ? "Yes" : null,
    received: formatTime(form.receivedAt),
    signedOff: formatTime(signOff?.at),
    signedOffBy: signOff?.userName,
    closed: formatTime(form.closedAt),
    id: form.id,
  };
}
