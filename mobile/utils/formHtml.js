// The page that a form's PDF is printed from.
import { describeFollowUp, dutyStanding, FOLLOW_UP_TYPES } from "@handrail/core/followUps.js";
import { FORM_STATUSES, isReport, KINDS, SEVERITIES } from "@handrail/core/forms.js";
import { describePerson } from "@handrail/core/people.js";
import { photosOf } from "@handrail/core/photos.js";
import { formatPercent, resultLabel } from "@handrail/core/scoring.js";
import { DateTime } from "luxon";
import { PRINT_STYLES } from "../styles/print.js";
import { answerRowsOf } from "./answerRows.js";
import { formatCoordinates, joinParts } from "./format.js";
import { describeHistoryEntry } from "./history.js";
import { html } from "./html.js";
import { photosHtml } from "./photoHtml.js";

const typed = (text) => text && html`<p>${text}</p>`;

const row = (heading, ...content) =>
  content.some(Boolean) &&
  html`<tr>
    <th>${heading}</th>
    <td>${content}</td>
  </tr>`;

const section = (title, rows) =>
  rows.length > 0 &&
  html`<h2>${title}</h2>
    <table>
      ${rows}
    </table>`;

function summaryRows({ form, template, assessment, images }, formatTime) {
  const result =
    form.score !== null &&
    `${resultLabel(form)}, ${formatPercent(form.score)} (pass mark ${template.passMark}%)`;
  return [
    row("Site", form.siteName),
    row("By", form.authorName),
    row("Status", FORM_STATUSES[form.status]),
    row("Result", result),
    row("Occurred", formatTime(form.occurredAt)),
    row("Submitted", formatTime(form.submittedAt)),
    row("Severity", SEVERITIES[assessment.severity]),
    row("Location", joinParts(form.locationText, formatCoordinates(form))),
    row(isReport(form) ? "What happened" : "Notes", typed(form.notes)),
    row("Photos", ...photosHtml(photosOf(form.photos, form.id), images)),
  ];
}

function answerSections({ form, template, images }) {
  function answerRow({ question, text, note, photos, isFailed, isCritical }) {
    const verdict = isCritical ? "Critical fail" : "Failed";
    const answer = isFailed ? html`<b class="fail">${text} (${verdict})</b>` : typed(text);
    return row(
      `${question.order}. ${question.text}`,
      answer,
      typed(note),
      photosHtml(photos, images),
    );
  }
  const answers = answerRowsOf(form, template);
  return [
    section("Failed answers", answers.filter((each) => each.isFailed).map(answerRow)),
    section("Answers", answers.filter((each) => !each.isFailed).map(answerRow)),
  ];
}

function caseSections({ people, duties }, formatTime) {
  const personRow = (person, index) => row(`Person ${index + 1}`, describePerson(person));
  const dutyRow = (duty) =>
    row(
      `${duty.reason} (${duty.citation})`,
      joinParts(dutyStanding(duty), `Due ${formatTime(duty.dueAt)}`),
    );
  return [
    section("People hurt", people.map(personRow)),
    section("Reporting duties", duties.map(dutyRow)),
  ];
}

function timelineSections({ form, assessment: { people } }, formatTime) {
  const entryRow = (entry, title, text) =>
    row(
      joinParts(formatTime(entry.at), entry.userName, entry.isUnsent && "Not sent yet"),
      html`<b>${title}</b>`,
      typed(text),
    );
  const followUpRow = (entry) =>
    entryRow(
      entry,
      FOLLOW_UP_TYPES[entry.type].label,
      describeFollowUp(entry, { people, formatTime }),
    );
  const historyRow = (entry) => entryRow(entry, describeHistoryEntry(entry), entry.comment);
  return [
    section("Follow-up", form.followUps.map(followUpRow)),
    section("History", form.history.map(historyRow)),
  ];
}

/** Takes `{ form, template, assessment, organisation, images }`. Times are the organisation's. */
export function formHtml(record) {
  const { form, template, assessment, organisation } = record;
  const zone = organisation.timeZone;
  const formatTime = (instant) =>
    instant && DateTime.fromISO(instant, { zone, locale: "en-US" }).toFormat("d MMM yyyy, HH:mm");
  const header = joinParts(
    organisation.name,
    KINDS[form.kind],
    form.confidential && "For managers only",
  );
  const footer = joinParts(
    "Handrail",
    `Template version ${template.version}`,
    `Times in ${zone}`,
    `Reference ${form.id}`,
  );
  const sections = [
    caseSections(assessment, formatTime),
    answerSections(record),
    timelineSections(record, formatTime),
  ];

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${template.name}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        <header>${header}</header>
        <h1>${template.name}</h1>
        <table>
          ${summaryRows(record, formatTime)}
        </table>
        ${sections}
        <footer>${footer}</footer>
      </body>
    </html>`.text;
}
