import { findDrafts } from "./drafts.repository.js";
import { findForm, findForms } from "./forms.repository.js";

const NEVER_SUBMITTED = {
  status: "draft",
  revision: 0,
  score: null,
  passed: null,
  submittedAt: null,
  history: [],
  followUps: [],
};

async function withDrafts(db, user, { ids, submitted }) {
  const own = submitted.filter((form) => form.authorId === user.id);
  const forms = new Map(own.map((form) => [form.id, form]));
  const editableIds = ids.filter((id) => !forms.has(id) || forms.get(id).status === "returned");
  if (editableIds.length === 0) return own;

  for (const draft of await findDrafts(db, user.id, editableIds)) {
    forms.set(draft.id, { ...NEVER_SUBMITTED, ...forms.get(draft.id), ...draft });
  }
  return [...forms.values()];
}

/** Forms as their author sees them: a returned one has their later edits laid over it. */
export async function findOwnForms(db, user, ids) {
  return withDrafts(db, user, { ids, submitted: await findForms(db, ids) });
}

export async function findOwnForm(db, user, id) {
  const form = await findForm(db, user.orgId, id);
  const [own] = await withDrafts(db, user, { ids: [id], submitted: form ? [form] : [] });
  return own ?? null;
}
