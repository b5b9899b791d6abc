import { LIMITS } from "@handrail/core/limits.js";
import { watchedSiteIds } from "@handrail/core/permissions.js";
import { isCritical } from "@handrail/core/scoring.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { toPage } from "../common/input.js";
import { Database } from "../database/database.js";
import { findForms } from "../forms/forms.repository.js";
import { TemplatesService } from "../templates/templates.service.js";
import { toCsvRow } from "./csv.js";
import {
  countForms,
  listLongestWaitingFirst,
  listNewestFirst,
  listUnacknowledged,
} from "./records.repository.js";

@Injectable()
@Dependencies(Database, TemplatesService)
export class RecordsService {
  constructor(db, templates) {
    this.db = db;
    this.templates = templates;
  }

  async list(user, { limit, ...filters }) {
    const rows = await listNewestFirst(this.db, user, { ...filters, limit: limit + 1 });
    const forms = await this.withFailedQuestions(user, rows);
    return toPage(forms, { limit, sortValueOf: (form) => form.countedAt });
  }

  async queue(user, { limit, ...filters }) {
    const rows = await listLongestWaitingFirst(this.db, user, {
      ...filters,
      siteIds: filters.siteId ? null : watchedSiteIds(user),
      limit: limit + 1,
    });
    const forms = await this.withFailedQuestions(user, rows);
    return toPage(forms, { limit, sortValueOf: (form) => form.lastReceivedAt });
  }

  async urgent(user) {
    const filters = { siteIds: watchedSiteIds(user), limit: LIMITS.rowsPerPage };
    return this.withFailedQuestions(user, await listUnacknowledged(this.db, user, filters));
  }

  async count(user, filters) {
    return { count: await countForms(this.db, user, filters) };
  }

  /** Spells out each form's failed questions, the critical ones first. */
  async withFailedQuestions(user, rows) {
    const forms = [];
    for (const { failedQuestionIds, ...form } of rows) {
      const template = await this.templates.versionFor(this.db, user.orgId, form);
      const failedIds = new Set(failedQuestionIds);
      const failedQuestions = template.questions
        .filter((question) => failedIds.has(question.id))
        .map((question) => ({
          id: question.id,
          text: question.text,
          critical: isCritical(template, question),
        }))
        .sort((first, second) => second.critical - first.critical);
      forms.push({ ...form, failedQuestions });
    }
    return forms;
  }

  /** Reads a page at a time, so neither memory nor a connection is held by a slow download. */
  async *csvRows(user, filters) {
    let cursor;
    do {
      const page = await listNewestFirst(this.db, user, {
        ...filters,
        cursor,
        limit: LIMITS.rowsPerPage,
      });
      const found = await findForms(
        this.db,
        page.map((summary) => summary.id),
      );
      const forms = new Map(found.map((form) => [form.id, form]));
      for (const summary of page) {
        const template = await this.templates.versionFor(this.db, user.orgId, summary);
        yield toCsvRow(forms.get(summary.id), template, user.timeZone);
      }
      const last = page.at(-1);
      cursor = last && [last.countedAt, last.id];
    } while (cursor);
  }
}
