import { startOfDay } from "@handrail/core/dates.js";
import { sql, when } from "../database/sql.js";
import { countedFor, listedFor, SUMMARIES } from "../records/records.repository.js";

/** Counts by kind and result. `span` is how many of the dates in `boundaries` had begun by then. */
export function tallyBySpan(db, user, { boundaries, ...filters }) {
  const starts = boundaries.map((date) => startOfDay(date, user.timeZone));
  return db.search(sql`
    SELECT width_bucket(counted_at, ${starts}::timestamptz[]) AS span, kind, passed, count(*)
    FROM forms
    WHERE ${countedFor(user, filters)}
    GROUP BY span, kind, passed`);
}

/** A closed site is listed only while it has inspections in the period. */
export const tallyBySite = (db, user, filters) =>
  db.search(sql`
    WITH tallies AS (
      SELECT site_id, count(*) AS inspections,
             count(*) FILTER (WHERE passed) AS passed,
             count(*) FILTER (WHERE NOT passed) AS failed
      FROM forms
      WHERE ${countedFor(user, filters)} AND kind = 'inspection'
      GROUP BY site_id
    )
    SELECT sites.id AS "siteId", sites.name, COALESCE(inspections, 0) AS inspections,
           COALESCE(passed, 0) AS passed, COALESCE(failed, 0) AS failed,
           (SELECT max(counted_at) FROM forms
            WHERE forms.site_id = sites.id AND kind = 'inspection') AS "lastInspectionAt"
    FROM sites
    LEFT JOIN tallies ON tallies.site_id = sites.id
    WHERE sites.org_id = ${user.orgId} AND (sites.active OR inspections > 0)
      ${when(filters.siteId, sql`AND sites.id = ${filters.siteId}`)}`);

export const tallyFailedQuestions = (db, user, { limit, ...filters }) =>
  db.search(sql`
    SELECT question_id AS "questionId", template_id AS "templateId",
           max(template_version) AS "templateVersion", count(*)
    FROM (
      SELECT unnest(failed_question_ids) AS question_id, template_id, template_version
      FROM forms
      WHERE ${countedFor(user, filters)}
    ) AS failures
    GROUP BY question_id, template_id
    ORDER BY count DESC, question_id
    LIMIT ${limit}`);

// No form arrives before the time that it counts from. Saying so ends the index scan early.
export const listLatestArrivals = (db, user, { limit, ...filters }) =>
  db.search(sql`
    ${SUMMARIES}
    WHERE ${listedFor(user, filters)}
      AND last_received_at >= ${startOfDay(filters.from, user.timeZone)}
    ORDER BY last_received_at DESC
    LIMIT ${limit}`);

export const listRunningDeadlines = (db, user, { limit, ...filters }) =>
  db.search(sql`
    ${SUMMARIES}
    WHERE ${listedFor(user, filters)} AND duty_due_at IS NOT NULL
    ORDER BY duty_due_at
    LIMIT ${limit}`);
