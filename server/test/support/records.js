import { randomBytes, randomUUID } from "node:crypto";
import { ok } from "./people.js";

export const PASSING = ["yes", "yes", "yes"];
export const FAILING = ["no", "yes", "yes"];
export const CRITICAL = ["yes", "yes", "no"];

export const check = (text, weight) => ({
  text,
  type: "yesno",
  required: true,
  weight,
  failAnswer: "no",
});

/** Without changes, it has a pass mark of 80 and questions that weigh 5, 5 and 10. */
export async function publishTemplate(organisation, changes) {
  const draft = await ok(
    organisation.admin.post("/templates", {
      name: "Yard check",
      kind: "inspection",
      scored: true,
      passMark: 80,
      questions: [
        check("Are walkways clear?", 5),
        check("Is the lighting good?", 5),
        check("Are the guards fitted?", 10),
      ],
      ...changes,
    }),
  );
  return ok(organisation.admin.post(`/templates/${draft.id}/publish`));
}

export const publishReportTemplate = (organisation, kind = "incident") =>
  publishTemplate(organisation, {
    name: "Short report",
    kind,
    scored: false,
    questions: [{ text: "Who saw it?", type: "text" }],
  });

/** A form as a phone sends it. `values` answers the template's questions in order. */
export function buildForm({ template, site, values = [], ...fields }) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    templateId: template.id,
    templateVersion: template.version,
    siteId: site.id,
    status: "submitted",
    createdAt: now,
    updatedAt: now,
    answers: values.map((value, index) => ({
      id: randomUUID(),
      questionId: template.questions[index].id,
      value,
    })),
    ...(template.kind === "incident" && { occurredAt: now, severity: "low" }),
    ...fields,
  };
}

export const itemFor = (entity, entityId, payload) => ({
  id: randomUUID(),
  entity,
  entityId,
  op: payload ? "upsert" : "delete",
  payload,
});

export const sendItem = (person, item) => person.post("/sync/outbox", item);

export const sendForm = (person, form) => sendItem(person, itemFor("form", form.id, form));

/** Sends a form that is meant to be accepted, and gives the server's record. */
export async function submit(person, fields) {
  const { record } = await ok(sendForm(person, buildForm(fields)));
  return record;
}

export const decide = (reviewer, form, decision, fields) =>
  reviewer.post(`/forms/${form.id}/signoff`, {
    id: randomUUID(),
    revision: form.revision ?? 1,
    decision,
    comment: decision === "returned" ? "Check bay 2 again." : "",
    ...fields,
  });

export const addFollowUp = (person, form, entry) =>
  sendItem(person, itemFor("followUp", form.id, { at: new Date().toISOString(), ...entry }));

export const personHurt = (outcomes = [], details = {}) => ({
  id: randomUUID(),
  name: "Tomas Vega",
  relation: "agency",
  injury: "Broken leg",
  outcomes: outcomes.map((type) => ({ type })),
  ...details,
});

export const photoOn = (parentId, parentType = "form") => ({
  id: randomUUID(),
  parentType,
  parentId,
});

export async function raiseAction(assigner, { assignee, site, ...fields }) {
  const action = {
    title: "Fix the gate",
    type: "corrective",
    priority: "medium",
    dueDate: "2099-01-01",
    assigneeId: assignee.id,
    siteId: site.id,
    ...fields,
  };
  const { record } = await ok(sendItem(assigner, itemFor("action", randomUUID(), action)));
  return record;
}

export const moveAction = (person, action, toStatus, fields) =>
  person.post(`/actions/${action.id}/events`, { id: randomUUID(), toStatus, ...fields });

/** Random bytes behind the signature by which the format is told. */
export const jpegBytes = (size = 2000) =>
  Buffer.concat([Buffer.from("ffd8ffe0", "hex"), randomBytes(size - 4)]);
export const pdfBytes = (size = 2000) =>
  Buffer.concat([Buffer.from("%PDF-1.7"), randomBytes(size - 8)]);

export const upload = (person, id, bytes = jpegBytes()) =>
  person.post("/media").field("id", id).attach("file", bytes, "upload.jpg");

export async function publishDocument(manager, { bytes = pdfBytes(), ...fields } = {}) {
  const id = randomUUID();
  await ok(upload(manager, id, bytes));
  const details = {
    title: "Fire plan",
    category: "Emergency",
    version: "2",
    reviewDate: "2099-01-01",
  };
  return ok(manager.post("/documents", { id, ...details, ...fields }));
}
