// How the server's copy of a form meets the phone's.
import sql from "sql-template-tag";
import { findServerCopy } from "./formReads.js";
import {
  insertForm,
  removeForm,
  replaceAnswers,
  saveDetails,
  savePhotos,
  saveStatus,
} from "./forms.js";
import { json } from "./json.js";
import { releaseUploads } from "./uploads.js";

async function hasUnsentWork(db, id) {
  const row = await db.first(sql`
    SELECT 1 FROM forms WHERE id = ${id} AND (is_edited OR is_open)
    UNION ALL
    SELECT 1 FROM outbox WHERE entity_id = ${id} AND entity = 'form'`);
  return row !== null;
}

/** Lets the server's copy replace the form, unless the form holds work that is not sent yet. */
export async function adoptServerCopy(db, id) {
  if (await hasUnsentWork(db, id)) return;
  const copy = await findServerCopy(db, id);
  if (!copy) return;
  await saveStatus(db, { ...copy, baseRevision: copy.revision });
  await saveDetails(db, copy);
  await savePhotos(db, copy);
  await replaceAnswers(db, id, copy.answers);
}

/** Takes in a form from a pull or a reply. A null record means that it was deleted. */
export async function receiveForm(db, id, record) {
  if (!record) {
    await db.run(sql`DELETE FROM server_copies WHERE form_id = ${id}`);
    if (!(await hasUnsentWork(db, id))) await removeForm(db, id);
    return;
  }

  const known = await db.first(sql`SELECT change_number AS number FROM forms WHERE id = ${id}`);
  if (!known) await insertForm(db, record);
  await releaseUploads(db, record.photos, record.templateName);
  // A slow reply can carry an older copy than a pull has brought since.
  if (record.changeNumber >= (known?.number ?? 0)) {
    await db.run(sql`UPDATE forms SET change_number = ${record.changeNumber} WHERE id = ${id}`);
    await db.run(sql`INSERT OR REPLACE INTO server_copies VALUES (${id}, ${json(record)})`);
  }
  await adoptServerCopy(db, id);
}

/** After a restore the server counts from an earlier number, so the ones held mean nothing. */
export async function forgetChangeNumbers(db) {
  await db.run(sql`UPDATE forms SET change_number = NULL`);
  await db.run(sql`UPDATE actions SET change_number = NULL`);
}

/** Forms that the server once sent, but not since the numbers were forgotten: it has lost them. */
export const takeLostForms = (db) =>
  db.all(sql`
    DELETE FROM server_copies
    WHERE form_id IN (SELECT id FROM forms WHERE change_number IS NULL)
    RETURNING form_id AS id`);
