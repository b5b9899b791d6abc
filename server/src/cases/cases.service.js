import { assessCase } from "@handrail/core/cases.js";
import { earliest } from "@handrail/core/dates.js";
import { mayAddFollowUp } from "@handrail/core/followUps.js";
import { isReport } from "@handrail/core/forms.js";
import { countOf } from "@handrail/core/text.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { countUnverifiedActions } from "../actions/actions.repository.js";
import { conflict, forbidden, invalid } from "../common/errors.js";
import { CLOCK } from "../common/tokens.js";
import { Database } from "../database/database.js";
import { findForm, insertHistory } from "../forms/forms.repository.js";
import { announceForm, lockForm } from "../forms/sharedForms.js";
import { closedNotice } from "../notices/messages.js";
import { NoticesService } from "../notices/notices.service.js";
import { AlertsService } from "./alerts.service.js";
import {
  findUrgentReasons,
  insertFollowUp,
  listOpenCasesAt,
  saveAssessment,
  setClosedAt,
  setRegulator,
} from "./cases.repository.js";

@Injectable()
@Dependencies(Database, AlertsService, NoticesService, CLOCK)
export class CasesService {
  constructor(db, alerts, notices, clock) {
    this.db = db;
    this.alerts = alerts;
    this.notices = notices;
    this.clock = clock;
  }

  /** Follows any change to a locked form: reopens it for a new duty, and alerts for a new reason. */
  async reassess(tx, user, formId) {
    const form = await findForm(tx, user.orgId, formId);
    const knownReasons = await findUrgentReasons(tx, formId);
    const assessment = assessCase(form, user.timeZone);
    await saveAssessment(tx, formId, assessment);
    announceForm(tx, form);

    if (form.closedAt && assessment.openDuties.length > 0) {
      await setClosedAt(tx, formId, null);
      await insertHistory(tx, form, { type: "reopened", userId: user.id, at: this.clock.now() });
    }
    if (assessment.urgentReasons.some((reason) => !knownReasons.includes(reason))) {
      await this.alerts.raise(tx, form, assessment);
    }
  }

  async addFollowUp(tx, user, formId, entry) {
    const form = await lockForm(tx, user, formId);
    if (!isReport(form)) throw invalid({ entityId: "Only a report takes follow-up entries." });
    if (!mayAddFollowUp(user, form, entry.type)) throw forbidden();

    const receivedAt = this.clock.now();
    const at = earliest(entry.at, receivedAt);
    await insertFollowUp(tx, { formId, userId: user.id, entry, at, receivedAt });
    await this.reassess(tx, user, formId);
  }

  /** A site's open reports come under its new regulator. Those that have ended stay as they were. */
  async changeRegulator(tx, admin, site) {
    for (const { id } of await listOpenCasesAt(tx, site)) {
      await tx.lock(id);
      await setRegulator(tx, id, site.regulator);
      await this.reassess(tx, admin, id);
    }
  }

  close(manager, formId, { reason }) {
    return this.db.write(manager.orgId, async (tx) => {
      const form = await lockForm(tx, manager, formId);
      if (form.closedAt) return form;

      const { needsClosing, openDuties } = assessCase(form, manager.timeZone);
      if (!needsClosing) throw conflict("This form needs no closing: sign-off ends it.");
      if (openDuties.length > 0) {
        throw conflict('Record "Regulator told" or "Not reportable" for each duty before closing.');
      }
      const unverifiedActions = await countUnverifiedActions(tx, form);
      if (unverifiedActions > 0 && reason === "") {
        const actions = countOf(unverifiedActions, "action is", "actions are");
        throw invalid({ reason: `${actions} not verified. Say why this can close anyway.` });
      }

      const at = this.clock.now();
      await setClosedAt(tx, formId, at);
      await insertHistory(tx, form, {
        type: "closed",
        userId: manager.id,
        at,
        comment: reason,
        detail: { unverifiedActions },
      });
      if (form.authorId !== manager.id) {
        await this.notices.notify(tx, form.authorId, closedNotice(form, manager));
      }
      await this.reassess(tx, manager, formId);
      return findForm(tx, manager.orgId, formId);
    });
  }
}
