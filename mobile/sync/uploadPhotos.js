import { uploadFile } from "../api/media.js";
import { findNextItem } from "../database/outbox.js";
import { findNextUpload, markUploaded, recordUploadFailure } from "../database/uploads.js";
import { sortFailure } from "./failures.js";

const FILE_GONE = {
  kind: "fileGone",
  code: "file_gone",
  message: "This photo's file is no longer on the phone.",
  nextTryAt: null,
};

async function tryUpload(workspace, upload) {
  if (!(await workspace.files.exists(upload.fileName))) return FILE_GONE;
  try {
    const onProgress = (fraction) => workspace.emit("progress", { id: upload.id, fraction });
    await uploadFile(workspace, { ...upload, onProgress });
    return null;
  } catch (error) {
    return sortFailure(error, { attempts: upload.attempts, now: workspace.clock.now() });
  } finally {
    workspace.emit("progress", null);
  }
}

/** Uploads the oldest photo that is due. Gives null if none may go, and else `{ failure }`. */
export async function uploadNextPhoto(workspace) {
  const { db, clock } = workspace;
  // No photo goes ahead of a record: a score or an injury report must not wait for one.
  const upload = await db.read(async (tx) =>
    (await findNextItem(tx, clock.now())) ? null : findNextUpload(tx, clock.now()),
  );
  if (!upload) return null;

  const failure = await tryUpload(workspace, upload);
  await db.write((tx) => {
    if (!failure) return markUploaded(tx, upload.id, clock.now());
    return recordUploadFailure(tx, upload.id, {
      ...failure,
      state: failure.nextTryAt ? "pending" : "failed",
    });
  });
  return { failure };
}
