import { randomUUID } from "node:crypto";
import { addDays, addTime, DAY, HOUR, MINUTE } from "@handrail/core/dates.js";
import { isReport } from "@handrail/core/forms.js";
import { CRITICAL_WEIGHT } from "@handrail/core/scoring.js";
import { createDice } from "../dice.js";
import { ACCOUNTS, ACTION_TITLES, FINDINGS } from "./content.js";

const DAYS = 90;
const DAYS_TO_REVIEW = 3;

/** How likely each template is to be filled in, at each site on each day. */
const DAILY_ODDS = {
  "Site safety inspection": 0.3,
  "Forklift pre-use check": 0.3,
  "Fire safety audit": 0.03,
  "Near miss report": 0.1,
  "Hazard report": 0.07,
  "Incident report": 0.03,
};

const dice = createDice("demo");

async function send({ api }, entity, entityId, payload) {
  const { record } = await api.post("/sync/outbox", {
    id: randomUUID(),
    entity,
    entityId,
    op: "upsert",
    payload,
  });
  return record;
}

function answer(question, { site, now }) {
  const fails =
    question.failAnswer &&
    dice.chance(site.slipRate / (question.weight === CRITICAL_WEIGHT ? 5 : 1));
  const usual = {
    yesno: "yes",
    choice: dice.pick(question.options.slice(0, 2)),
    number: String(2 + dice.below(8)),
    date: addDays(now, -40),
    text: question.required ? `FL-${1 + dice.below(9)}` : "",
    photo: "",
  };
  const value = fails ? question.failAnswer : usual[question.type];
  return {
    id: randomUUID(),
    questionId: question.id,
    value,
    note: fails ? dice.pick(FINDINGS) : "",
  };
}

function reportFields(kind, now) {
  const person = {
    id: randomUUID(),
    name: "Lee Carter",
    relation: "employee",
    injury: "Cut",
    bodyPart: "Left hand",
    outcomes: [{ type: "first_aid" }],
  };
  return {
    occurredAt: addTime(now, -20 * MINUTE),
    notes: dice.pick(ACCOUNTS[kind]),
    severity: kind === "incident" ? "low" : dice.pick(["low", "medium"]),
    people: kind === "incident" ? [person] : [],
  };
}

function submit(worker, { template, site, now }) {
  return send(worker, "form", randomUUID(), {
    status: "submitted",
    templateId: template.id,
    templateVersion: template.version,
    siteId: site.id,
    createdAt: now,
    updatedAt: now,
    locationText: dice.pick(["Loading bay", "Main warehouse", "Workshop", "Yard"]),
    answers: template.questions.map((question) => answer(question, { site, now })),
    ...(isReport(template) && reportFields(template.kind, now)),
  });
}

async function putRight({ supervisor, worker, form, daysAgo }, clock) {
  const action = await send(supervisor, "action", randomUUID(), {
    title: dice.pick(ACTION_TITLES),
    type: "corrective",
    priority: form.criticalFail ? "high" : "medium",
    assigneeId: worker.id,
    dueDate: addDays(clock.time, 10),
    siteId: form.siteId,
    formId: form.id,
  });
  if (daysAgo < 16) return;
  clock.time = addTime(clock.time, 4 * DAY);
  await worker.api.post(`/actions/${action.id}/events`, {
    id: randomUUID(),
    toStatus: "done",
    comment: "Sorted.",
  });
  await supervisor.api.post(`/actions/${action.id}/events`, {
    id: randomUUID(),
    toStatus: "verified",
  });
}

async function review({ supervisor, manager, workers }, { form, daysAgo }, clock) {
  clock.time = addTime(clock.time, 8 * MINUTE);
  if (form.urgentSince) await supervisor.api.post(`/forms/${form.id}/acknowledge`);
  if (daysAgo < DAYS_TO_REVIEW) return;

  clock.time = addTime(clock.time, 3 * HOUR);
  await supervisor.api.post(`/forms/${form.id}/signoff`, {
    id: randomUUID(),
    revision: 1,
    decision: "signed_off",
  });
  if (form.kind === "incident" && daysAgo > 14)
    await manager.api.post(`/forms/${form.id}/close`, {});
  if (form.passed === false) {
    await putRight({ supervisor, worker: dice.pick(workers.slice(0, 2)), form, daysAgo }, clock);
  }
}

/** Ninety days of work. Each site has its own worker. */
export async function playHistory(cast, clock) {
  const start = clock.now();
  const { changes } = await cast.manager.api.get("/changes");
  const templates = changes
    .filter((change) => change.entity === "template")
    .map((change) => change.record);

  for (let daysAgo = DAYS - 1; daysAgo >= 0; daysAgo -= 1) {
    for (const [index, worker] of cast.workers.entries()) {
      for (const template of templates.filter(({ name }) => dice.chance(DAILY_ODDS[name]))) {
        clock.time = addTime(start, -daysAgo * DAY - HOUR - dice.below(7 * HOUR));
        const form = await submit(worker, { template, site: cast.sites[index], now: clock.time });
        await review(cast, { form, daysAgo }, clock);
      }
    }
  }
  clock.time = null;
}
