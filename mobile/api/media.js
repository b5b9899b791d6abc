// Files travel through the phone's file service and not through axios, so that their bytes never
// pass through JavaScript.
import { fetchAccount } from "./account.js";
import { noAnswer } from "./errors.js";

export const mediaPath = (key) => `/media/${key}`;

export async function uploadFile({ api, files }, { id, fileName, onProgress }) {
  const reply = await api.call(async (request) => {
    const { status, body } = await files.upload(fileName, {
      ...request,
      url: api.urlOf("/media"),
      fields: { id },
      onProgress(fraction) {
        request.onProgress();
        onProgress(fraction);
      },
    });
    return { status, data: body.startsWith("{") ? JSON.parse(body) : body };
  });
  if (!reply?.remoteKey) throw noAnswer();
}

/** The file appears under its name only once it is whole. */
export async function downloadFile({ api, files }, { path, fileName, onProgress }) {
  // A download cannot tell why it failed, or a Wi-Fi login page from the file. This call goes first
  // to renew a stale token, and to prove that it is our server that answers.
  await fetchAccount(api);
  const partName = `${fileName}.part`;
  await api.call(async (request) => {
    await files.download(partName, {
      ...request,
      url: api.urlOf(path),
      onProgress(fraction) {
        request.onProgress();
        onProgress?.(fraction);
      },
    });
    return { status: 204 };
  });
  await files.rename(partName, fileName);
}
