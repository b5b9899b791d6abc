import { Directory, File, Paths, UploadType } from "expo-file-system";

/** One account's files. They go by relative names, because iOS moves the folder on an update. */
export async function openFiles(userId) {
  const folder = new Directory(Paths.document, "accounts", userId);
  folder.create({ intermediates: true, idempotent: true });
  const fileOf = (name) => new File(folder, name);

  return {
    uriOf: (name) => fileOf(name).uri,
    exists: async (name) => fileOf(name).exists,
    keep: (uri, name) => new File(uri).copy(fileOf(name), { overwrite: true }),
    rename: (name, newName) => fileOf(name).move(fileOf(newName), { overwrite: true }),
    readBase64: (name) => fileOf(name).base64(),

    async remove(name) {
      if (fileOf(name).exists) fileOf(name).delete();
    },

    /** Gives `{ status, body }`, whatever the status. */
    upload: (name, { url, headers, fields, signal, onProgress }) =>
      fileOf(name).upload(url, {
        uploadType: UploadType.MULTIPART,
        parameters: fields,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),

    /** Rejects on any status but success. */
    download: (name, { url, headers, signal, onProgress }) =>
      File.downloadFileAsync(url, fileOf(name), {
        idempotent: true,
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      }),
  };
}
