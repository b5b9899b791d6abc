import { randomUUID } from "node:crypto";
import { json, sql } from "../database/sql.js";
import { withUploads } from "../media/media.repository.js";

const HISTORY = sql`
  SELECT COALESCE(jsonb_agg(
    detail || jsonb_build_object(
      'id', form_events.id, 'type', type, 'revision', form_events.revision, 'comment', comment,
      'userId', user_id, 'userName', users.name, 'at', iso_time(at)
    ) ORDER BY position), '[]')
  FROM form_events
  JOIN users ON users.id = user_id
  WHERE form_id = forms.id`;

const FOLLOW_UPS = sql`
  SELECT COALESCE(jsonb_agg(
    entry || jsonb_build_object(
      'userId', user_id, 'userName', users.name,
      'at', iso_time(at), 'receivedAt', iso_time(follow_ups.received_at)
    ) ORDER BY at, position), '[]')
  FROM follow_ups
  JOIN users ON users.id = user_id
  WHERE form_id = forms.id`;

/** What a list shows of a form. It is selected from FORMS_WITH_NAMES. */
export const SUMMARY_COLUMNS = sql`
  forms.id, kind, status, revision, confidential, score, passed, critical_fail AS "criticalFail",
  template_id AS "templateId", template_version AS "templateVersion",
  template_name AS "templateName", site_id AS "siteId", sites.name AS "siteName",
  author_id AS "authorId", authors.name AS "authorName", counted_at AS "countedAt",
  last_received_at AS "lastReceivedAt", urgent_since AS "urgentSince",
  current_severity AS "currentSeverity", case_open AS "caseOpen", duty_due_at AS "dutyDueAt"`;

export const FORMS_WITH_NAMES = sql`
  forms
  JOIN sites ON sites.id = forms.site_id
  JOIN users AS authors ON authors.id = forms.author_id`;

const WHOLE_FORMS = sql`
  SELECT ${SUMMARY_COLUMNS}, forms.org_id AS "orgId", created_at AS "createdAt",
         updated_at AS "updatedAt", submitted_at AS "submittedAt", received_at AS "receivedAt",
         occurred_at AS "occurredAt", closed_at AS "closedAt", severity, forms.regulator, lat, lng,
         accuracy_m AS "accuracyM", location_text AS "locationText", notes, people, answers,
         ${withUploads(sql`forms.photos`, sql`forms.author_id`)} AS photos,
         (${HISTORY}) AS history, (${FOLLOW_UPS}) AS "followUps"
  FROM ${FORMS_WITH_NAMES}`;

export const findForm = (db, orgId, id) =>
  db.first(sql`${WHOLE_FORMS} WHERE forms.id = ${id} AND forms.org_id = ${orgId}`);

export const findForms = (db, ids) => db.all(sql`${WHOLE_FORMS} WHERE forms.id = ANY(${ids})`);

/** Enough of a form to decide who may see it. */
export const findFormAccess = (db, orgId, id) =>
  db.first(sql`
    SELECT id, author_id AS "authorId", confidential FROM forms
    WHERE id = ${id} AND org_id = ${orgId}`);

export const saveSubmission = (db, form) =>
  db.run(sql`
    INSERT INTO forms (
      id, org_id, site_id, author_id, kind, status, revision, confidential,
      template_id, template_version, template_name,
      counted_at, received_at, last_received_at, created_at, updated_at, submitted_at, occurred_at,
      score, passed, critical_fail, failed_question_ids,
      severity, lat, lng, accuracy_m, location_text, notes, people, photos, answers, regulator
    ) VALUES (
      ${form.id}, ${form.orgId}, ${form.siteId}, ${form.authorId}, ${form.kind}, 'submitted',
      ${form.revision}, ${form.confidential},
      ${form.templateId}, ${form.templateVersion}, ${form.templateName},
      ${form.countedAt}, ${form.receivedAt}, ${form.lastReceivedAt}, ${form.createdAt},
      ${form.updatedAt}, ${form.submittedAt}, ${form.occurredAt},
      ${form.score}, ${form.passed}, ${form.criticalFail}, ${form.failedQuestionIds},
      ${form.severity}, ${form.lat}, ${form.lng}, ${form.accuracyM}, ${form.locationText},
      ${form.notes}, ${json(form.people)}, ${json(form.photos)}, ${json(form.answers)},
      ${form.regulator}
    )
    ON CONFLICT (id) DO UPDATE SET
      site_id = excluded.site_id, status = excluded.status, revision = excluded.revision,
      confidential = excluded.confidential, counted_at = excluded.counted_at,
      last_received_at = excluded.last_received_at, updated_at = excluded.updated_at,
      occurred_at = excluded.occurred_at, score = excluded.score, passed = excluded.passed,
      critical_fail = excluded.critical_fail, failed_question_ids = excluded.failed_question_ids,
      severity = excluded.severity, lat = excluded.lat, lng = excluded.lng,
      accuracy_m = excluded.accuracy_m, location_text = excluded.location_text,
      notes = excluded.notes, people = excluded.people, photos = excluded.photos,
      answers = excluded.answers, regulator = excluded.regulator`);

export const setFormStatus = (db, id, status) =>
  db.run(sql`UPDATE forms SET status = ${status} WHERE id = ${id}`);

export const insertHistory = (
  db,
  form,
  { id = randomUUID(), comment = "", detail = {}, ...event },
) =>
  db.run(sql`
    INSERT INTO form_events (form_id, id, user_id, type, revision, comment, detail, at)
    VALUES (${form.id}, ${id}, ${event.userId}, ${event.type}, ${form.revision}, ${comment},
            ${json(detail)}, ${event.at})`);

export const insertPastSubmission = (db, form) =>
  db.run(sql`
    INSERT INTO past_submissions (form_id, revision, content)
    VALUES (${form.id}, ${form.revision}, ${json(form)})`);

/** Its photos are looked up afresh, because one may have arrived since. */
export async function findPastSubmission(db, form, revision) {
  const row = await db.first(sql`
    SELECT content, ${withUploads(sql`content -> 'photos'`, form.authorId)} AS photos
    FROM past_submissions WHERE form_id = ${form.id} AND revision = ${revision}`);
  return row && { ...row.content, photos: row.photos };
}
