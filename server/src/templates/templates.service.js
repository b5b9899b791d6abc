import { randomUUID } from "node:crypto";
import { publishProblem } from "@handrail/core/templates.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";
import { invalid, notFound } from "../common/errors.js";
import { Database } from "../database/database.js";
import { EVERYONE } from "../database/transaction.js";
import { STARTER_TEMPLATES } from "./starters/index.js";
import {
  findTemplate,
  findVersion,
  findVersionId,
  listTemplates,
  saveDraft,
  setTemplateStatus,
  turnDraftIntoVersion,
} from "./templates.repository.js";

const MOST_CACHED_QUESTIONS = 50_000;

async function requireTemplate(db, orgId, id) {
  const template = await findTemplate(db, orgId, id);
  if (!template) throw notFound("template");
  return template;
}

/** A question keeps its id from version to version, so its failures can be counted together. */
async function storeDraft(tx, { orgId, id, details }) {
  const questions = details.questions.map((question, index) => ({
    ...question,
    id: question.id ?? randomUUID(),
    order: index + 1,
  }));
  const saved = await saveDraft(tx, { orgId, id, content: { ...details, questions } });
  if (!saved) throw notFound("template");
}

async function publishDraft(tx, orgId, id) {
  const template = await requireTemplate(tx, orgId, id);
  const problem = publishProblem(template);
  if (problem) throw invalid({ questions: problem });

  if (template.hasUnpublishedChanges) {
    const superseded = await findVersionId(tx, template);
    if (superseded) tx.announce("templateVersion", superseded.id, [EVERYONE]);
    await turnDraftIntoVersion(tx, id);
  }
  await setTemplateStatus(tx, id, "published");
  tx.announce("template", id, [EVERYONE]);
}

@Injectable()
@Dependencies(Database)
export class TemplatesService {
  constructor(db) {
    this.db = db;
    // A published version never changes, so each process may keep its own copy.
    this.versions = new LRUCache({
      maxSize: MOST_CACHED_QUESTIONS,
      sizeCalculation: (template) => template.questions.length,
    });
  }

  async list(admin) {
    return { items: await listTemplates(this.db, admin.orgId) };
  }

  read(admin, id) {
    return requireTemplate(this.db, admin.orgId, id);
  }

  /** The published version that a form names, or null. */
  async versionFor(db, orgId, { templateId, templateVersion }) {
    const key = `${orgId} ${templateId} ${templateVersion}`;
    if (this.versions.has(key)) return this.versions.get(key);
    const template = await findVersion(db, { orgId, templateId, templateVersion });
    if (template) this.versions.set(key, template);
    return template;
  }

  save({ orgId }, id, details) {
    return this.change(orgId, id, (tx) => storeDraft(tx, { orgId, id, details }));
  }

  publish({ orgId }, id) {
    return this.change(orgId, id, (tx) => publishDraft(tx, orgId, id));
  }

  retire({ orgId }, id) {
    return this.change(orgId, id, async (tx) => {
      await requireTemplate(tx, orgId, id);
      await setTemplateStatus(tx, id, "retired");
      tx.announce("template", id, [EVERYONE]);
    });
  }

  change(orgId, id, work) {
    return this.db.write(orgId, async (tx) => {
      await tx.lock(id);
      await work(tx);
      return requireTemplate(tx, orgId, id);
    });
  }

  async addStarters(tx, orgId) {
    for (const details of STARTER_TEMPLATES) {
      const id = randomUUID();
      await storeDraft(tx, { orgId, id, details });
      await publishDraft(tx, orgId, id);
    }
  }
}
