import sql from "sql-template-tag";
import { json } from "./json.js";
import { failureColumns, isDue } from "./retries.js";

const UPLOADS = sql`
  SELECT id, record_id AS recordId, label, file_name AS fileName, state, attempts,
         last_error AS lastError, error_code AS errorCode
  FROM uploads`;

export const addUpload = (db, { id, recordId, fileName }) =>
  db.run(
    sql`INSERT INTO uploads (id, record_id, file_name) VALUES (${id}, ${recordId}, ${fileName})`,
  );

export const findUpload = (db, id) => db.first(sql`${UPLOADS} WHERE id = ${id}`);

export const findNextUpload = (db, now) =>
  db.first(sql`${UPLOADS} WHERE state = 'pending' AND ${isDue(now)} ORDER BY rowid LIMIT 1`);

export const listUnsentUploads = (db) =>
  db.all(sql`${UPLOADS} WHERE state IN ('pending', 'failed') ORDER BY rowid`);

/** The server now has the record that shows these photos, so they may follow it. */
export const releaseUploads = (db, photos, label) =>
  db.run(sql`
    UPDATE uploads SET state = 'pending', label = 'Photo ' || (photo.key + 1) || ' of ' || ${label}
    FROM json_each(${json(photos.map((photo) => photo.id))}) AS photo
    WHERE uploads.id = photo.value AND state = 'held'`);

export const holdUploadsOf = (db, recordId) =>
  db.run(sql`UPDATE uploads SET state = 'held' WHERE record_id = ${recordId}`);

export const markUploaded = (db, id, now) =>
  db.run(sql`UPDATE uploads SET state = 'uploaded', uploaded_at = ${now} WHERE id = ${id}`);

export const recordUploadFailure = (db, id, { state, ...failure }) =>
  db.run(sql`UPDATE uploads SET state = ${state}, ${failureColumns(failure)} WHERE id = ${id}`);

export const retryUpload = (db, id) =>
  db.run(
    sql`UPDATE uploads SET state = 'pending', attempts = 0, last_error = NULL WHERE id = ${id}`,
  );

export const removeUpload = (db, id) => db.run(sql`DELETE FROM uploads WHERE id = ${id}`);

export const removeHeldUploadsOf = (db, recordId) =>
  db.run(sql`DELETE FROM uploads WHERE record_id = ${recordId} AND state = 'held'`);

export const removeUploadsOfItem = (db, itemId) =>
  db.run(sql`
    DELETE FROM uploads WHERE id IN (
      SELECT photo.value ->> 'id' FROM outbox, json_each(payload, '$.photos') AS photo
      WHERE outbox.id = ${itemId}
    )`);

export const removeUploadedBefore = (db, instant) =>
  db.run(sql`DELETE FROM uploads WHERE state = 'uploaded' AND uploaded_at < ${instant}`);

/** A draft that was copied out of a conflict shares its photos' files with the original. */
export const listDiscardedFiles = (db) =>
  db.all(sql`
    SELECT name, EXISTS (SELECT 1 FROM uploads WHERE file_name = name) AS isStillUsed
    FROM discarded_files`);

export const forgetDiscardedFile = (db, name) =>
  db.run(sql`DELETE FROM discarded_files WHERE name = ${name}`);
