import { z } from "zod";
import { draftText, hasDuplicates, id, instant, listOf, note, oneOf, orNull } from "./fields.js";
import { LIMITS } from "./limits.js";
import { personSchema } from "./people.js";
import { photoList } from "./photos.js";

export const KINDS = {
  inspection: "Inspection",
  audit: "Audit",
  hazard: "Hazard",
  incident: "Incident",
  near_miss: "Near miss",
};

export const FORM_STATUSES = {
  draft: "Draft",
  queued: "Queued",
  submitted: "Submitted",
  returned: "Returned",
  signed_off: "Signed off",
};

export const SEVERITIES = { low: "Low", medium: "Medium", high: "High" };

/** A report tells of something that happened. The other kinds are planned checks. */
export const isReport = ({ kind }) =>
  kind === "incident" || kind === "near_miss" || kind === "hazard";

export const isEditable = ({ status }) => status === "draft" || status === "returned";

/** What an author fills in beside answers and photos, as a new form has it. */
export const BLANK_DETAILS = {
  siteId: null,
  lat: null,
  lng: null,
  accuracyM: null,
  locationText: "",
  notes: "",
  severity: null,
  occurredAt: null,
  confidential: false,
  people: [],
};

const answerSchema = z.object({ id, questionId: id, value: draftText, note: draftText });

/** The shape of a form as it travels. What a submission needs beyond that is in submission.js. */
export const formPayloadSchema = z.object({
  templateId: id,
  templateVersion: z.int32().positive(),
  siteId: id,
  status: z.enum(["draft", "submitted"]),
  baseRevision: z.int32().nonnegative().default(0),
  lat: orNull(z.number().min(-90).max(90)),
  lng: orNull(z.number().min(-180).max(180)),
  accuracyM: orNull(z.number().nonnegative()),
  locationText: draftText,
  notes: draftText,
  severity: orNull(oneOf(SEVERITIES)),
  occurredAt: orNull(instant),
  confidential: z.boolean().default(false),
  people: listOf(personSchema, { limit: LIMITS.peoplePerReport, noun: "people" }),
  createdAt: instant,
  updatedAt: instant,
  submittedAt: orNull(instant),
  answers: listOf(answerSchema, { limit: LIMITS.questionsPerTemplate, noun: "answers" }).refine(
    (answers) => !hasDuplicates(answers.map((answer) => answer?.questionId)),
    "A question is answered twice.",
  ),
  photos: photoList(LIMITS.photosPerForm),
});

export const signOffSchema = z
  .object({
    id,
    revision: z.int32().positive(),
    decision: z.enum(["signed_off", "returned"]),
    comment: note,
    withoutPhotos: z.boolean().default(false),
  })
  .refine(({ decision, comment }) => decision === "signed_off" || comment !== "", {
    path: ["comment"],
    error: "Say what needs to change.",
  });
