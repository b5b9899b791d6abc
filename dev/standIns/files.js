// The phone's files, kept as blobs in IndexedDB so that they survive a reload.
import { createStore, del, entries, get, set } from "idb-keyval";
import { http } from "./signal.js";

const toDataUrl = (blob) =>
  new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });

export async function openFiles(userId) {
  const store = createStore(`handrail-files-${userId}`, "files");
  const uris = new Map(
    (await entries(store)).map(([name, blob]) => [name, URL.createObjectURL(blob)]),
  );

  async function save(name, blob) {
    await set(name, blob, store);
    uris.set(name, URL.createObjectURL(blob));
  }

  async function remove(name) {
    await del(name, store);
    uris.delete(name);
  }

  return {
    uriOf: (name) => uris.get(name),
    exists: async (name) => uris.has(name),
    keep: async (uri, name) => save(name, await (await fetch(uri)).blob()),
    readBase64: async (name) => (await toDataUrl(await get(name, store))).split(",")[1],
    remove,

    async rename(name, newName) {
      await save(newName, await get(name, store));
      await remove(name);
    },

    async upload(name, { fields, onProgress, ...request }) {
      const body = new FormData();
      for (const [field, value] of Object.entries(fields)) body.append(field, value);
      body.append("file", await get(name, store), name);
      const { status, data } = await http.request({
        ...request,
        method: "post",
        data: body,
        responseType: "text",
        validateStatus: null,
        onUploadProgress: (event) => onProgress(event.progress),
      });
      return { status, body: data };
    },

    async download(name, { onProgress, ...request }) {
      const onDownloadProgress = (event) => onProgress(event.progress ?? 0);
      const { data } = await http.request({ ...request, responseType: "blob", onDownloadProgress });
      await save(name, data);
    },
  };
}
