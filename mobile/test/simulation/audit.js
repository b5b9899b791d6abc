import { isDeepStrictEqual } from "node:util";
import sql from "sql-template-tag";
import { ok } from "../../../server/test/support/people.js";

async function auditForm({ person, phone }, entered) {
  const { status, body: form } = await person.get(`/forms/${entered.id}`);
  if (status !== 200 || form.status !== "submitted") return "was lost";
  if (form.history.length !== 1) return "was doubled";

  const answers = Object.fromEntries(
    form.answers.map(({ questionId, value, note }) => [questionId, { value, note }]),
  );
  if (!isDeepStrictEqual(answers, entered.answers)) return "differs from what was entered";

  const photos = [];
  for (const { id, remoteKey } of form.photos) {
    photos.push({ id, bytes: (await person.get(`/media/${remoteKey}`)).body });
  }
  if (!isDeepStrictEqual(photos, entered.photos)) return "has other photos than were taken";

  const held = await phone.form(entered.id);
  return held.status === "submitted" && held.syncState === "synced" ? null : "is not shown as sent";
}

/** Holds the server against one worker's memory. Gives a sentence for each thing that is wrong. */
export async function audit(worker) {
  const findings = [];
  for (const entered of worker.submitted) {
    const finding = await auditForm(worker, entered);
    if (finding) findings.push(`Form ${entered.id} ${finding}.`);
  }
  for (const { id } of worker.deleted) {
    const { status } = await worker.person.get(`/forms/${id}`);
    if (status !== 404 || (await worker.phone.form(id)))
      findings.push(`Deleted draft ${id} came back.`);
  }

  const { count } = await ok(worker.person.get("/forms/count"));
  if (count !== worker.submitted.length) {
    findings.push(`${worker.submitted.length} forms were submitted, and the server has ${count}.`);
  }

  const left = await worker.phone.read((db) =>
    db.all(sql`SELECT id FROM outbox UNION ALL SELECT id FROM uploads WHERE state <> 'uploaded'`),
  );
  if (left.length > 0) findings.push(`An outbox still holds ${left.length} things.`);
  return findings;
}
