import { addTime, DAY } from "@handrail/core/dates.js";
import {
  forgetDiscardedFile,
  listDiscardedFiles,
  removeUploadedBefore,
} from "../database/uploads.js";

const DAYS_PHOTOS_ARE_KEPT = 30;

export async function removeDiscardedFiles({ db, files }) {
  for (const { name, isStillUsed } of await db.read(listDiscardedFiles)) {
    if (!isStillUsed) await files.remove(name);
    await db.write((tx) => forgetDiscardedFile(tx, name));
  }
}

/** A photo that the server has had for a month is fetched from there when it is next wanted. */
export async function removeOldPhotos(workspace) {
  const cutOff = addTime(workspace.clock.now(), -DAYS_PHOTOS_ARE_KEPT * DAY);
  await workspace.db.write((tx) => removeUploadedBefore(tx, cutOff));
  await removeDiscardedFiles(workspace);
}
