import { downloadFile, mediaPath } from "../api/media.js";
import { findUpload } from "../database/uploads.js";

/** The name of a photo's file, if this phone still has it. */
export async function findKeptFile({ db, files }, photoId) {
  const upload = await db.read((tx) => findUpload(tx, photoId));
  return upload && (await files.exists(upload.fileName)) ? upload.fileName : null;
}

async function readBase64(workspace, photo) {
  const { files } = workspace;
  const keptFile = await findKeptFile(workspace, photo.id);
  if (keptFile) return files.readBase64(keptFile);
  if (!photo.remoteKey) return null;

  const fileName = `print-${photo.id}`;
  await downloadFile(workspace, { path: mediaPath(photo.remoteKey), fileName });
  const base64 = await files.readBase64(fileName);
  await files.remove(fileName);
  return base64;
}

/** Photos as data addresses, by id. iOS cannot print an image from a file. */
export async function readPhotoImages(workspace, photos) {
  const images = {};
  for (const photo of photos) {
    const base64 = await readBase64(workspace, photo);
    if (base64) images[photo.id] = `data:image/jpeg;base64,${base64}`;
  }
  return images;
}
