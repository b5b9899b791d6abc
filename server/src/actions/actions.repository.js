import { maySeeConfidential } from "@handrail/core/permissions.js";
import { json, sql, when } from "../database/sql.js";
import { withUploads } from "../media/media.repository.js";

const ACTION_COLUMNS = sql`
  actions.id, actions.org_id AS "orgId", site_id AS "siteId", sites.name AS "siteName",
  form_id AS "formId", question_id AS "questionId", type, title, description, priority,
  assignee_id AS "assigneeId", assigner_id AS "assignerId", due_date AS "dueDate", status,
  confidential, updated_at AS "updatedAt"`;

const HISTORY = sql`
  SELECT jsonb_agg(jsonb_build_object(
    'id', events.id, 'type', events.type, 'userId', user_id, 'fromStatus', from_status,
    'toStatus', to_status, 'assigneeId', events.assignee_id, 'dueDate', events.due_date,
    'comment', comment, 'refusedPhotoIds', refused_photo_ids, 'at', iso_time(at),
    'photos', ${withUploads(sql`events.photos`, sql`events.user_id`)}
  ) ORDER BY position)
  FROM action_events AS events
  WHERE action_id = actions.id`;

const OUTSTANDING = sql`status IN ('open', 'in_progress')`;

/** The SQL form of core's maySeeAction. */
const visibleTo = (user) => sql`
  actions.org_id = ${user.orgId}
  ${when(
    !maySeeConfidential(user),
    sql`AND (NOT confidential OR ${user.id} IN (assignee_id, assigner_id))`,
  )}`;

const matching = ({ status, overdueOn, siteId, formId, assigneeId }) => sql`
  ${when(status, status === "outstanding" ? sql`AND ${OUTSTANDING}` : sql`AND status = ${status}`)}
  ${when(overdueOn, sql`AND ${OUTSTANDING} AND due_date < ${overdueOn}`)}
  ${when(siteId, sql`AND site_id = ${siteId}`)}
  ${when(formId, sql`AND form_id = ${formId}`)}
  ${when(assigneeId, sql`AND assignee_id = ${assigneeId}`)}`;

export async function findActions(db, orgId, ids) {
  const actions = await db.all(sql`
    SELECT ${ACTION_COLUMNS}, (${HISTORY}) AS history
    FROM actions JOIN sites ON sites.id = site_id
    WHERE actions.id = ANY(${ids}) AND actions.org_id = ${orgId}`);
  return actions.map((action) => ({ ...action, photos: action.history[0].photos }));
}

export async function findAction(db, orgId, id) {
  const [action] = await findActions(db, orgId, [id]);
  return action ?? null;
}

export const listActions = (db, user, { cursor, limit, ...filters }) =>
  db.search(sql`
    SELECT ${ACTION_COLUMNS}
    FROM actions JOIN sites ON sites.id = site_id
    WHERE ${visibleTo(user)} ${matching(filters)}
      ${when(cursor, sql`AND (due_date, actions.id) > (${cursor?.[0]}, ${cursor?.[1]})`)}
    ORDER BY due_date, actions.id
    LIMIT ${limit}`);

export async function countActions(db, user, filters) {
  const [{ count }] = await db.search(sql`
    SELECT count(*) FROM actions WHERE ${visibleTo(user)} ${matching(filters)}`);
  return count;
}

export const countActionsByForm = (db, user, formIds) =>
  db.all(sql`
    SELECT form_id AS "formId", count(*) AS raised,
           count(*) FILTER (WHERE ${OUTSTANDING}) AS outstanding
    FROM actions
    WHERE form_id = ANY(${formIds}) AND ${visibleTo(user)}
    GROUP BY form_id`);

export async function countUnverifiedActions(db, form) {
  const { count } = await db.first(sql`
    SELECT count(*) FROM actions
    WHERE form_id = ${form.id} AND org_id = ${form.orgId} AND status <> 'verified'`);
  return count;
}

export const listOpenlySharedActions = (db, orgId, formId) =>
  db.all(sql`
    SELECT id FROM actions WHERE form_id = ${formId} AND org_id = ${orgId} AND NOT confidential`);

export const insertAction = (db, action) =>
  db.first(sql`
    INSERT INTO actions (
      id, org_id, site_id, form_id, question_id, type, title, description, priority,
      assignee_id, assigner_id, due_date, status, confidential, updated_at
    ) VALUES (
      ${action.id}, ${action.orgId}, ${action.siteId}, ${action.formId}, ${action.questionId},
      ${action.type}, ${action.title}, ${action.description}, ${action.priority},
      ${action.assigneeId}, ${action.assignerId}, ${action.dueDate}, ${action.status},
      ${action.confidential}, ${action.updatedAt}
    )
    ON CONFLICT DO NOTHING
    RETURNING id`);

export const updateAction = (db, action) =>
  db.run(sql`
    UPDATE actions
    SET status = ${action.status}, assignee_id = ${action.assigneeId}, due_date = ${action.dueDate},
        confidential = ${action.confidential}, updated_at = ${action.updatedAt}
    WHERE id = ${action.id}`);

export const insertActionEvent = (db, action, event) =>
  db.run(sql`
    INSERT INTO action_events (
      action_id, id, user_id, type, from_status, to_status, assignee_id, due_date,
      comment, photos, refused_photo_ids, at
    ) VALUES (
      ${action.id}, ${event.id}, ${event.userId}, ${event.type}, ${event.fromStatus},
      ${action.status}, ${action.assigneeId}, ${action.dueDate},
      ${event.comment}, ${json(event.photos)}, ${event.refusedPhotoIds}, ${event.at}
    )`);
