import { assessCase } from "@handrail/core/cases.js";
import { mayReviewForm, maySeeForm } from "@handrail/core/permissions.js";
import { countPhotosToCome } from "@handrail/core/photos.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { CasesService } from "../cases/cases.service.js";
import { conflict, forbidden, notFound, photosToCome } from "../common/errors.js";
import { CLOCK } from "../common/tokens.js";
import { Database } from "../database/database.js";
import { returnedNotice, signedOffNotice } from "../notices/messages.js";
import { NoticesService } from "../notices/notices.service.js";
import {
  findForm,
  findFormAccess,
  findPastSubmission,
  insertHistory,
  setFormStatus,
} from "./forms.repository.js";
import { findOwnForm } from "./ownForms.js";
import { lockForm } from "./sharedForms.js";

/** A decision applies to the submission that its reviewer read, and the first one stands. */
function refuseStaleDecision(form, revision) {
  if (form.revision !== revision) {
    throw conflict("This form has been submitted again since you opened it. Read it once more.");
  }
  if (form.status === "submitted") return;
  const { userName } = form.history.findLast((entry) => entry.type === form.status);
  const decided = form.status === "returned" ? "returned" : "signed off";
  throw conflict(`${userName} has already ${decided} this form.`);
}

@Injectable()
@Dependencies(Database, CasesService, NoticesService, CLOCK)
export class FormsService {
  constructor(db, cases, notices, clock) {
    this.db = db;
    this.cases = cases;
    this.notices = notices;
    this.clock = clock;
  }

  async findVisible(db, user, id) {
    const form = await findForm(db, user.orgId, id);
    const mayHaveDraft = !form || (form.status === "returned" && form.authorId === user.id);
    if (mayHaveDraft) return findOwnForm(db, user, id);
    return maySeeForm(user, form) ? form : null;
  }

  async read(user, id) {
    const form = await this.findVisible(this.db, user, id);
    if (!form) throw notFound("form");
    return { ...form, duties: form.revision > 0 ? assessCase(form, user.timeZone).duties : [] };
  }

  async readPastSubmission(user, id, revision) {
    const form = await findFormAccess(this.db, user.orgId, id);
    if (!form || !maySeeForm(user, form)) throw notFound("form");
    const submission = await findPastSubmission(this.db, form, revision);
    if (!submission) throw notFound("submission");
    return submission;
  }

  decide(user, formId, { id, revision, decision, comment, withoutPhotos }) {
    return this.db.write(user.orgId, async (tx) => {
      const form = await lockForm(tx, user, formId);
      if (!mayReviewForm(user, form)) throw forbidden("Nobody can review their own form.");
      const recorded = form.history.find((entry) => entry.id === id);
      if (recorded?.type === decision) return form;
      if (recorded) throw conflict("This id belongs to another entry in the form's history.");
      refuseStaleDecision(form, revision);

      const photosMissing = decision === "signed_off" ? countPhotosToCome(form.photos) : 0;
      if (photosMissing > 0 && !withoutPhotos) throw photosToCome(photosMissing);

      await setFormStatus(tx, formId, decision);
      await insertHistory(tx, form, {
        id,
        type: decision,
        userId: user.id,
        at: this.clock.now(),
        comment,
        detail: { photosMissing },
      });
      const notice = decision === "returned" ? returnedNotice : signedOffNotice;
      await this.notices.notify(tx, form.authorId, notice(form, user));
      await this.cases.reassess(tx, user, formId);
      return findForm(tx, user.orgId, formId);
    });
  }
}
