import { sql } from "../database/sql.js";
import { lockOn } from "../database/transaction.js";

/** A JSON list of photos, each with its `remoteKey` and `uploadState` added. */
export const withUploads = (photos, uploaderId) => sql`(
  SELECT COALESCE(jsonb_agg(
    photo || COALESCE(
      (SELECT jsonb_build_object(
         'remoteKey', key, 'uploadState', CASE WHEN key IS NULL THEN 'failed' ELSE 'uploaded' END)
       FROM media
       WHERE media.id = (photo ->> 'id')::uuid AND media.uploader_id = ${uploaderId}),
      '{"remoteKey": null, "uploadState": "pending"}'
    ) ORDER BY place), '[]')
  FROM jsonb_array_elements(${photos}) WITH ORDINALITY AS listed (photo, place))`;

export async function recordUses(db, files, { uploaderId, entity, id }) {
  if (files.length === 0) return;
  await db.run(sql`
    INSERT INTO media_uses (media_id, uploader_id, entity, entity_id)
    SELECT unnest(${files.map((file) => file.id)}::uuid[]), ${uploaderId}, ${entity}, ${id}
    ON CONFLICT DO NOTHING`);
}

export const listUses = (db, { id, uploaderId }) =>
  db.all(sql`
    SELECT entity, entity_id AS "entityId" FROM media_uses
    WHERE media_id = ${id} AND uploader_id = ${uploaderId}`);

const MEDIA = sql`
  SELECT id, uploader_id AS "uploaderId", key, content_type AS "contentType" FROM media`;

export const findMediaByKey = (db, key) => db.first(sql`${MEDIA} WHERE key = ${key}`);

export const findUpload = (db, { id, uploaderId }) =>
  db.first(sql`${MEDIA} WHERE id = ${id} AND uploader_id = ${uploaderId} AND key IS NOT NULL`);

/**
 * Gives the `key` that the id ends up with, since a file that has arrived is never replaced. It
 * also gives the file's `uses`, and locks their records, which change with it.
 */
export const saveMedia = (db, { id, uploaderId, key, contentType }) =>
  db.first(sql`
    INSERT INTO media (id, uploader_id, key, content_type)
    VALUES (${id}, ${uploaderId}, ${key}, ${contentType})
    ON CONFLICT (id, uploader_id) DO UPDATE
    SET key = COALESCE(media.key, excluded.key),
        content_type = COALESCE(media.content_type, excluded.content_type)
    RETURNING key, (
      SELECT COALESCE(json_agg(json_build_object('entity', entity, 'entityId', entity_id)), '[]')
      FROM media_uses, ${lockOn(sql`entity_id::text`)}
      WHERE media_id = media.id AND media_uses.uploader_id = media.uploader_id
    ) AS uses`);
