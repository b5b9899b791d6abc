import { z } from "zod";
import {
  calendarDate,
  chosenId,
  id,
  instant,
  note,
  oneOf,
  orNull,
  requiredText,
} from "./fields.js";
import { LIMITS } from "./limits.js";
import { mayOverseeAction } from "./permissions.js";
import { photoList } from "./photos.js";

export const ACTION_TYPES = { corrective: "Corrective", preventative: "Preventative" };

export const PRIORITIES = { low: "Low", medium: "Medium", high: "High" };

export const ACTION_STATUSES = {
  open: "Open",
  in_progress: "In progress",
  done: "Done",
  verified: "Verified",
};

const STATUSES_BEFORE = {
  in_progress: ["open"],
  done: ["open", "in_progress"],
  verified: ["done"],
  open: ["done"],
};

export const isOutstanding = ({ status }) => status === "open" || status === "in_progress";

export const isOverdue = (action, today) => isOutstanding(action) && action.dueDate < today;

/** Starting and finishing are the assignee's moves. Verifying and reopening are decisions. */
export const isAssigneeMove = (toStatus) => toStatus === "in_progress" || toStatus === "done";

export function mayMove(user, action, toStatus) {
  if (!STATUSES_BEFORE[toStatus].includes(action.status)) return false;
  return isAssigneeMove(toStatus) ? action.assigneeId === user.id : mayOverseeAction(user, action);
}

// Wider than an action's own limit: a photo too many is refused alone, not with its move.
const photos = photoList(2 * LIMITS.photosPerAction);

export const assignmentSchema = z.object({
  assigneeId: chosenId("Choose who will do it."),
  dueDate: calendarDate("Choose a due date."),
});

export const actionSchema = assignmentSchema.extend({
  title: requiredText("Say what needs doing."),
  type: oneOf(ACTION_TYPES),
  description: note,
  priority: oneOf(PRIORITIES),
  siteId: chosenId("Choose a site."),
  formId: orNull(id),
  questionId: orNull(id),
  confidential: z.boolean().default(false),
  createdAt: orNull(instant),
  photos,
});

export const moveSchema = z
  .object({ id, toStatus: oneOf(ACTION_STATUSES), comment: note, at: orNull(instant), photos })
  .refine(({ toStatus, comment }) => toStatus !== "open" || comment !== "", {
    path: ["comment"],
    error: "Say why it is being reopened.",
  });

/** An action's own photos and all of its evidence. */
export const allActionPhotos = (action) => action.history.flatMap((event) => event.photos);
