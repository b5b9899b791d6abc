import { addDays, periodEndingToday, weeksOf } from "@handrail/core/dates.js";
import { LIMITS } from "@handrail/core/limits.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { countActions, countActionsByForm } from "../actions/actions.repository.js";
import { notFound } from "../common/errors.js";
import { CLOCK } from "../common/tokens.js";
import { Database } from "../database/database.js";
import { countForms } from "../records/records.repository.js";
import { RecordsService } from "../records/records.service.js";
import { findSite } from "../sites/sites.repository.js";
import { TemplatesService } from "../templates/templates.service.js";
import {
  listLatestArrivals,
  listRunningDeadlines,
  tallyBySite,
  tallyBySpan,
  tallyFailedQuestions,
} from "./dashboard.repository.js";
import { rankSites, toFigures } from "./figures.js";

const CHECKS = ["inspection", "audit"];
const FAILED_FORMS_LISTED = 20;
const LATEST_SCORES_LISTED = 5;
const QUESTIONS_LISTED = 5;
const DAYS_IN_SITE_TOTALS = 30;

@Injectable()
@Dependencies(Database, RecordsService, TemplatesService, CLOCK)
export class DashboardService {
  constructor(db, records, templates, clock) {
    this.db = db;
    this.records = records;
    this.templates = templates;
    this.clock = clock;
  }

  async read(user, { days, siteId }) {
    const now = this.clock.now();
    const period = periodEndingToday({ now, timeZone: user.timeZone, days });
    const scope = { ...period, siteId };
    const parts = await Promise.all([
      this.trends(user, scope, days),
      this.sites(user, scope),
      this.arrivals(user, scope),
      this.failingQuestions(user, scope),
      this.openWork(user, { siteId, today: period.to }),
    ]);
    return Object.assign({ days, ...period, generatedAt: now }, ...parts);
  }

  /** What every worker may see of a site: totals, with no names and no records. */
  async siteTotals(user, siteId) {
    if (!(await findSite(this.db, user.orgId, siteId))) throw notFound("site");
    const now = this.clock.now();
    const period = periodEndingToday({ now, timeZone: user.timeZone, days: DAYS_IN_SITE_TOTALS });
    const tallies = await tallyBySpan(this.db, user, { ...period, siteId, boundaries: [] });
    return { days: DAYS_IN_SITE_TOTALS, generatedAt: now, ...toFigures(tallies) };
  }

  /** One pass over both periods: span 0 is the period before, and the rest are this one's weeks. */
  async trends(user, scope, days) {
    const weeks = weeksOf(scope);
    const tallies = await tallyBySpan(this.db, user, {
      ...scope,
      from: addDays(scope.from, -days),
      boundaries: weeks.map((week) => week.from),
    });
    const inSpan = (span) => toFigures(tallies.filter((row) => row.span === span));
    const figures = toFigures(tallies.filter((row) => row.span > 0));
    return {
      inspectionsCompleted: figures.inspections,
      figures,
      previous: inSpan(0),
      weeks: weeks.map((week, index) => ({ ...week, ...inSpan(index + 1) })),
    };
  }

  async sites(user, scope) {
    return { sites: rankSites(await tallyBySite(this.db, user, scope)) };
  }

  async arrivals(user, scope) {
    const latest = async (filters) => {
      const rows = await listLatestArrivals(this.db, user, { ...scope, kind: CHECKS, ...filters });
      return this.records.withFailedQuestions(user, rows);
    };
    const failed = await latest({ result: "fail", limit: FAILED_FORMS_LISTED });
    const counts = await countActionsByForm(
      this.db,
      user,
      failed.map((form) => form.id),
    );
    const withActions = (form) => {
      const { raised = 0, outstanding = 0 } = counts.find((row) => row.formId === form.id) ?? {};
      return { ...form, actions: { raised, outstanding } };
    };
    return {
      failedInspections: failed.map(withActions),
      latestScores: await latest({ result: "scored", limit: LATEST_SCORES_LISTED }),
    };
  }

  async failingQuestions(user, scope) {
    const filters = { ...scope, kind: CHECKS, limit: QUESTIONS_LISTED };
    const failingQuestions = [];
    for (const row of await tallyFailedQuestions(this.db, user, filters)) {
      const template = await this.templates.versionFor(this.db, user.orgId, row);
      const { id, text } = template.questions.find((question) => question.id === row.questionId);
      failingQuestions.push({ id, text, templateName: template.name, count: row.count });
    }
    return { failingQuestions };
  }

  /** What still needs someone, however old it is. */
  async openWork(user, { siteId, today }) {
    const deadlines = await listRunningDeadlines(this.db, user, {
      siteId,
      limit: LIMITS.rowsPerPage,
    });
    return {
      urgent: await this.records.urgent(user),
      deadlines: await this.records.withFailedQuestions(user, deadlines),
      openReports: await countForms(this.db, user, { siteId, open: true }),
      openActions: await countActions(this.db, user, { siteId, status: "outstanding" }),
      overdueActions: await countActions(this.db, user, { siteId, overdueOn: today }),
    };
  }
}
