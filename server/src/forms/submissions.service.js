import { earliest } from "@handrail/core/dates.js";
import { isReport } from "@handrail/core/forms.js";
import { scoreForm } from "@handrail/core/scoring.js";
import { answerField, checkSubmission } from "@handrail/core/submission.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { CasesService } from "../cases/cases.service.js";
import { invalid } from "../common/errors.js";
import { CLOCK } from "../common/tokens.js";
import { recordUses } from "../media/media.repository.js";
import {
  findForm,
  insertHistory,
  insertPastSubmission,
  saveSubmission,
} from "./forms.repository.js";
import { announceForm } from "./sharedForms.js";

function describeFirstProblem(problems, template) {
  const [[field, message]] = Object.entries(problems);
  const question = template.questions.find((each) => field.startsWith(answerField(each)));
  return question ? `Question ${question.order}, "${question.text}": ${message}` : message;
}

/** Keeps the submission that a new one replaces, and gives what the new one inherits from it. */
async function supersede(tx, form) {
  const earlier = await findForm(tx, form.orgId, form.id);
  if (earlier.templateId !== form.templateId || earlier.templateVersion !== form.templateVersion) {
    throw invalid({ templateVersion: "A form keeps the template version that it started with." });
  }
  await insertPastSubmission(tx, earlier);
  return {
    submittedAt: earlier.submittedAt,
    receivedAt: earlier.receivedAt,
    // Its history and follow-ups were written in confidence, so it cannot be opened up later.
    confidential: form.confidential || earlier.confidential,
  };
}

/** A phone's clock may be wrong, so no form counts as later than its own arrival. */
function countedTime(form) {
  const happenedAt = isReport(form) && form.occurredAt ? form.occurredAt : form.submittedAt;
  return earliest(happenedAt, form.receivedAt);
}

@Injectable()
@Dependencies(CasesService, CLOCK)
export class SubmissionsService {
  constructor(cases, clock) {
    this.cases = cases;
    this.clock = clock;
  }

  /** Checks, scores and stores a submission, with its history and any alert that it raises. */
  async accept(tx, user, { form: sent, template, site }) {
    const { isValid, problems, answers } = checkSubmission(sent, template);
    if (!isValid) throw invalid(problems, describeFirstProblem(problems, template));

    const now = this.clock.now();
    const { failedQuestions, ...result } = scoreForm(template, answers);
    const inherited = sent.revision > 1 ? await supersede(tx, sent) : {};
    const form = {
      ...sent,
      ...result,
      answers,
      failedQuestionIds: failedQuestions.map((question) => question.id),
      regulator: site.regulator,
      submittedAt: sent.submittedAt ?? now,
      receivedAt: now,
      lastReceivedAt: now,
      ...inherited,
    };

    form.countedAt = countedTime(form);

    await tx.together((db) => {
      saveSubmission(db, form);
      insertHistory(db, form, { type: "submitted", userId: user.id, at: now, detail: result });
      recordUses(db, form.photos, { uploaderId: user.id, entity: "form", id: form.id });
    });
    announceForm(tx, form);

    const isRoutine = !isReport(form) && !form.criticalFail && form.revision === 1;
    if (!isRoutine) await this.cases.reassess(tx, user, form.id);
  }
}
