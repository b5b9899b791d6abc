import { fetchChanges } from "../api/sync.js";
import { receiveAction } from "../database/actions.js";
import { savePerson, saveSite } from "../database/directory.js";
import { receiveDocument } from "../database/documents.js";
import { readFact, saveFact } from "../database/facts.js";
import { hasNotice, saveNotice } from "../database/notices.js";
import { retryAfterReactivation } from "../database/retries.js";
import { forgetChangeNumbers, receiveForm } from "../database/serverCopies.js";
import { saveTemplate, saveTemplateVersion } from "../database/templates.js";
import { resendLostForms } from "./queueForms.js";
import { removeDiscardedFiles } from "./tidyFiles.js";

const RECEIVERS = {
  organisation: (tx, _id, record) => saveFact(tx, "organisation", record),
  site: (tx, _id, record) => saveSite(tx, record),
  user: (tx, _id, record) => savePerson(tx, record),
  template: (tx, _id, record) => record && saveTemplate(tx, record),
  templateVersion: (tx, _id, record) => saveTemplateVersion(tx, record.template),
  notice: (tx, _id, record) => saveNotice(tx, record),
  document: receiveDocument,
  form: receiveForm,
  action: receiveAction,
};

const readCursor = async (db) => (await readFact(db, "cursor")) ?? 0;
const readEpoch = (db) => readFact(db, "epoch");

/** Stores a page together with its cursor, and gives the notices that the user has not had yet. */
async function applyPage(tx, workspace, page) {
  const newNotices = [];
  const isFirstSync = (await readFact(tx, "lastSyncAt")) === null;
  if (page.restarted) {
    await forgetChangeNumbers(tx);
    await saveFact(tx, "isRecovering", true);
  }

  for (const { entity, entityId, record } of page.changes) {
    if (entity === "notice" && !record.read && !(await hasNotice(tx, entityId)))
      newNotices.push(record);
    // A newer server may send entities that this version of the app has no use for.
    await RECEIVERS[entity]?.(tx, entityId, record);
  }
  await saveFact(tx, "cursor", page.cursor);
  await saveFact(tx, "epoch", page.epoch);
  await retryAfterReactivation(tx);

  if (!page.hasMore) {
    await saveFact(tx, "lastSyncAt", workspace.clock.now());
    if (await readFact(tx, "isRecovering")) await resendLostForms(tx, workspace);
    await saveFact(tx, "isRecovering", false);
  }
  return isFirstSync ? [] : newNotices;
}

/** Pulls until the phone has caught up. With `wait`, the server holds the call until there is news. */
export async function pullChanges(workspace, { wait = 0, signal } = {}) {
  const { db, api, push, emit } = workspace;
  let page;
  do {
    const since = await db.read(readCursor);
    page = await fetchChanges(api, { since, epoch: await db.read(readEpoch), wait, signal });
    // Another pull may have got further meanwhile, and this page would then undo its work.
    const notices = await db.write(async (tx) =>
      (await readCursor(tx)) === since ? applyPage(tx, workspace, page) : [],
    );

    if (page.changes.length > 0) emit("changed");
    if (page.cursor !== since) emit("serverChanged");
    for (const notice of notices) await push.show(notice);
  } while (page.hasMore);
  await removeDiscardedFiles(workspace);
}
