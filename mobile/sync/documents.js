import { publishDocument } from "../api/documents.js";
import { downloadFile, mediaPath, uploadFile } from "../api/media.js";
import { setDocumentFile } from "../database/documents.js";

/** Gives the address of a document's file on this phone, downloading it the first time. */
export async function fetchDocumentFile(workspace, document, onProgress) {
  const { files, commit } = workspace;
  const fileName = `document-${document.id}.${document.contentType.split("/")[1]}`;
  if (!(await files.exists(fileName))) {
    await downloadFile(workspace, { path: mediaPath(document.fileKey), fileName, onProgress });
  }
  await commit((tx) => setDocumentFile(tx, document.id, fileName));
  return files.uriOf(fileName);
}

export async function uploadDocument(workspace, { uri, details, onProgress }) {
  const { files, api } = workspace;
  const fileName = `upload-${details.id}`;
  await files.keep(uri, fileName);
  try {
    await uploadFile(workspace, { id: details.id, fileName, onProgress });
  } finally {
    await files.remove(fileName);
  }
  await publishDocument(api, details);
}
