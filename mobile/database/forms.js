// Writing the user's own forms. Reading them is in formReads.js.
import { BLANK_DETAILS } from "@handrail/core/forms.js";
import { cleanText } from "@handrail/core/text.js";
import sql from "sql-template-tag";
import { json } from "./json.js";

export const detailsOf = (form) =>
  Object.fromEntries(
    Object.entries(BLANK_DETAILS).map(([field, blank]) => [field, form[field] ?? blank]),
  );

export const insertForm = (db, form) =>
  db.run(sql`
    INSERT INTO forms (
      id, template_id, template_version, template_name, kind, created_at, updated_at, details
    ) VALUES (
      ${form.id}, ${form.templateId}, ${form.templateVersion}, ${form.templateName}, ${form.kind},
      ${form.createdAt}, ${form.updatedAt}, ${json(detailsOf(form))}
    )`);

// expo-sqlite would cut a text at its first NUL.
export const saveAnswer = (db, formId, { id, questionId, value, note }) =>
  db.run(sql`
    INSERT OR REPLACE INTO answers
    VALUES (${formId}, ${questionId}, ${id}, ${cleanText(value)}, ${cleanText(note)})`);

export async function replaceAnswers(db, formId, answers) {
  await db.run(sql`DELETE FROM answers WHERE form_id = ${formId}`);
  await db.run(sql`
    INSERT INTO answers
    SELECT ${formId}, value ->> 'questionId', value ->> 'id', value ->> 'value', value ->> 'note'
    FROM json_each(${json(answers)})`);
}

export const saveDetails = (db, form) =>
  db.run(sql`UPDATE forms SET details = ${json(detailsOf(form))} WHERE id = ${form.id}`);

export const savePhotos = (db, form) =>
  db.run(sql`UPDATE forms SET photos = ${json(form.photos)} WHERE id = ${form.id}`);

export const saveStep = (db, id, step) =>
  db.run(sql`UPDATE forms SET step = ${step} WHERE id = ${id}`);

export const markEdited = (db, id, updatedAt) =>
  db.run(sql`UPDATE forms SET is_edited = 1, updated_at = ${updatedAt} WHERE id = ${id}`);

export const setFlags = (db, id, { isOpen = null, isEdited = null, isHidden = null }) =>
  db.run(sql`
    UPDATE forms
    SET is_open = COALESCE(${isOpen}, is_open),
        is_edited = COALESCE(${isEdited}, is_edited),
        is_hidden = COALESCE(${isHidden}, is_hidden)
    WHERE id = ${id}`);

export const saveStatus = (db, form) =>
  db.run(sql`
    UPDATE forms
    SET status = ${form.status}, base_revision = ${form.baseRevision}, score = ${form.score},
        passed = ${form.passed}, submitted_at = ${form.submittedAt}, updated_at = ${form.updatedAt}
    WHERE id = ${form.id}`);

export async function removeForm(db, id) {
  await db.run(sql`DELETE FROM forms WHERE id = ${id}`);
  await db.run(sql`DELETE FROM uploads WHERE record_id = ${id}`);
  await db.run(sql`DELETE FROM outbox WHERE entity_id = ${id}`);
}
