import { firstSighting } from "@handrail/core/cases.js";
import { hasRole, isAlertedTo, mayReviewForm } from "@handrail/core/permissions.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { forbidden } from "../common/errors.js";
import { CLOCK } from "../common/tokens.js";
import { Database } from "../database/database.js";
import { findForm, insertHistory } from "../forms/forms.repository.js";
import { announceForm, lockForm } from "../forms/sharedForms.js";
import { queueSecondAlert } from "../jobs/jobs.repository.js";
import { secondAlertNotice, urgentNotice } from "../notices/messages.js";
import { NoticesService } from "../notices/notices.service.js";
import { listReviewers } from "../users/users.repository.js";
import { setUrgentSince } from "./cases.repository.js";

const MINUTES_TO_ACKNOWLEDGE = 30;

/** Sees to it that an urgent form reaches a person. */
@Injectable()
@Dependencies(Database, NoticesService, CLOCK)
export class AlertsService {
  constructor(db, notices, clock) {
    this.db = db;
    this.notices = notices;
    this.clock = clock;
  }

  async raise(tx, form, assessment) {
    const reviewers = await listReviewers(tx, form.orgId);
    for (const reviewer of reviewers.filter((each) => isAlertedTo(each, form))) {
      await this.notices.notify(tx, reviewer.id, urgentNotice(form, assessment));
    }

    await setUrgentSince(tx, form.id, form.urgentSince ?? this.clock.now());
    await queueSecondAlert(
      tx,
      { orgId: form.orgId, formId: form.id, historyLength: form.history.length },
      { afterMinutes: MINUTES_TO_ACKNOWLEDGE },
    );
  }

  /** Tells managers again, unless the history has gained an acknowledgement since the alert. */
  repeat({ orgId, formId, historyLength }) {
    return this.db.write(orgId, async (tx) => {
      const form = await findForm(tx, orgId, formId);
      if (form.history.slice(historyLength).some((entry) => entry.type === "acknowledged")) return;
      const reviewers = await listReviewers(tx, orgId);
      for (const manager of reviewers.filter((each) => hasRole(each, "manager"))) {
        await this.notices.notify(tx, manager.id, secondAlertNotice(form, MINUTES_TO_ACKNOWLEDGE));
      }
    });
  }

  acknowledge(user, formId) {
    return this.db.write(user.orgId, async (tx) => {
      const form = await lockForm(tx, user, formId);
      if (!mayReviewForm(user, form)) throw forbidden("Nobody can acknowledge their own report.");
      if (!form.urgentSince && firstSighting(form)) return form;

      await setUrgentSince(tx, formId, null);
      await insertHistory(tx, form, {
        type: "acknowledged",
        userId: user.id,
        at: this.clock.now(),
      });
      announceForm(tx, form);
      return findForm(tx, user.orgId, formId);
    });
  }
}
