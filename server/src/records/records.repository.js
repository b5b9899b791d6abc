import { addDays, startOfDay } from "@handrail/core/dates.js";
import { hasRole, maySeeConfidential } from "@handrail/core/permissions.js";
import { sql, when } from "../database/sql.js";
import { FORMS_WITH_NAMES, SUMMARY_COLUMNS } from "../forms/forms.repository.js";

function matching(user, filters) {
  const { status, siteId, siteIds, kind, result, from, to, failedQuestionId, open } = filters;
  const since = from && startOfDay(from, user.timeZone);
  const until = to && startOfDay(addDays(to, 1), user.timeZone);
  return sql`
    forms.org_id = ${user.orgId}
    ${when(status, sql`AND status = ${status}`)}
    ${when(siteId, sql`AND site_id = ${siteId}`)}
    ${when(siteIds, sql`AND site_id = ANY(${siteIds})`)}
    ${when(kind, sql`AND kind = ANY(${kind})`)}
    ${when(result === "pass", sql`AND passed`)}
    ${when(result === "fail", sql`AND NOT passed`)}
    ${when(result === "scored", sql`AND passed IS NOT NULL`)}
    ${when(since, sql`AND counted_at >= ${since}`)}
    ${when(until, sql`AND counted_at < ${until}`)}
    ${when(failedQuestionId, sql`AND ${failedQuestionId} = ANY(failed_question_ids)`)}
    ${when(open, sql`AND case_open`)}`;
}

/** The forms that a user's figures count. */
export const countedFor = (user, filters) =>
  sql`${matching(user, filters)} ${when(!maySeeConfidential(user), sql`AND NOT confidential`)}`;

/** A reviewer's lists hold just what their figures count. A worker's hold only their own forms. */
export function listedFor(user, filters) {
  if (hasRole(user, "supervisor")) return countedFor(user, filters);
  return sql`${matching(user, filters)} AND author_id = ${user.id}`;
}

export const SUMMARIES = sql`
  SELECT ${SUMMARY_COLUMNS}, failed_question_ids AS "failedQuestionIds" FROM ${FORMS_WITH_NAMES}`;

export const listNewestFirst = (db, user, { cursor, limit, ...filters }) =>
  db.search(sql`
    ${SUMMARIES}
    WHERE ${listedFor(user, filters)}
      ${when(cursor, sql`AND (counted_at, forms.id) < (${cursor?.[0]}, ${cursor?.[1]})`)}
    ORDER BY counted_at DESC, forms.id DESC
    LIMIT ${limit}`);

export const listLongestWaitingFirst = (db, user, { cursor, limit, ...filters }) =>
  db.search(sql`
    ${SUMMARIES}
    WHERE ${listedFor(user, filters)}
      ${when(cursor, sql`AND (last_received_at, forms.id) > (${cursor?.[0]}, ${cursor?.[1]})`)}
    ORDER BY last_received_at, forms.id
    LIMIT ${limit}`);

export const listUnacknowledged = (db, user, { limit, ...filters }) =>
  db.search(sql`
    ${SUMMARIES}
    WHERE ${listedFor(user, filters)} AND urgent_since IS NOT NULL
    ORDER BY urgent_since DESC
    LIMIT ${limit}`);

export async function countForms(db, user, filters) {
  const [{ count }] = await db.search(sql`
    SELECT count(*) FROM forms WHERE ${listedFor(user, filters)}`);
  return count;
}
