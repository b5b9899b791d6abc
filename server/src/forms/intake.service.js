import { isReport } from "@handrail/core/forms.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { ActionsService } from "../actions/actions.service.js";
import { conflict, invalid, notFound } from "../common/errors.js";
import { CLOCK } from "../common/tokens.js";
import { recordUses } from "../media/media.repository.js";
import { TemplatesService } from "../templates/templates.service.js";
import { dropDraft, findStanding, saveDraft } from "./drafts.repository.js";
import { SubmissionsService } from "./submissions.service.js";

/** Why the server's copy wins over what a phone has sent, or null when it does not. */
function reasonToKeep(standing, { status, baseRevision, updatedAt }) {
  if (standing.deleted) return "This draft was deleted on another phone.";
  if (standing.status === "signed_off") return "This form has been signed off and cannot change.";
  if (standing.status === "submitted") return "This form has already been submitted.";
  // A phone can be ahead of a server that was restored from a backup. Its work is still wanted.
  if (baseRevision < standing.revision) return "This form has been submitted again since.";
  if (status === "draft" && standing.draftUpdatedAt && updatedAt < standing.draftUpdatedAt) {
    return "A later draft was saved on another phone.";
  }
  return null;
}

async function requireOwnStanding(tx, user, form) {
  const standing = await findStanding(tx, user.orgId, form);
  if (standing.authorId && standing.authorId !== user.id) throw notFound("form");
  return standing;
}

/** Takes in the forms that phones send. The caller holds the form's lock. */
@Injectable()
@Dependencies(TemplatesService, SubmissionsService, ActionsService, CLOCK)
export class IntakeService {
  constructor(templates, submissions, actions, clock) {
    this.templates = templates;
    this.submissions = submissions;
    this.actions = actions;
    this.clock = clock;
  }

  async receive(tx, user, { status, baseRevision, submittedAt, ...content }) {
    const standing = await requireOwnStanding(tx, user, content);
    const reason = reasonToKeep(standing, { status, baseRevision, updatedAt: content.updatedAt });
    if (reason) throw conflict(reason);

    const template = await this.templates.versionFor(tx, user.orgId, content);
    if (!template) throw notFound("form's template");
    const { site } = standing;
    if (!site) throw notFound("form's site");
    if (content.people.length > 0 && template.kind !== "incident") {
      throw invalid({ people: "Only an incident report names people hurt." });
    }

    const form = {
      ...content,
      orgId: user.orgId,
      authorId: user.id,
      kind: template.kind,
      templateName: template.name,
      siteName: site.name,
      confidential: content.confidential && isReport(template),
    };
    if (form.confidential) await this.actions.makeConfidential(tx, user, form.id);

    if (status === "draft") return this.backUp(tx, form);
    if (standing.draftUpdatedAt) await dropDraft(tx, form.id);
    const submission = { ...form, submittedAt, revision: standing.revision + 1 };
    return this.submissions.accept(tx, user, { form: submission, template, site });
  }

  async backUp(tx, form) {
    await saveDraft(tx, { ...form, content: form });
    await recordUses(tx, form.photos, { uploaderId: form.authorId, entity: "draft", id: form.id });
    tx.announce("form", form.id, [form.authorId]);
  }

  async remove(tx, user, id) {
    const standing = await requireOwnStanding(tx, user, { id });
    if (standing.revision > 0) {
      throw conflict("This form had already been submitted, so it cannot be deleted.");
    }
    await saveDraft(tx, { id, authorId: user.id, updatedAt: this.clock.now(), content: null });
    tx.announce("form", id, [user.id]);
  }
}
