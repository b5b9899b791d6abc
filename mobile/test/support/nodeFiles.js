import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";

const BOUNDARY = "handrail-test-boundary";

const partHeader = (disposition) =>
  `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;

export const MULTIPART_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

export function multipart(fields, bytes) {
  const texts = Object.entries(fields).map(
    ([name, value]) => `${partHeader(`name="${name}"`)}${value}\r\n`,
  );
  const head = texts.join("") + partHeader('name="file"; filename="file"');
  return [Buffer.from(head), bytes, Buffer.from(`\r\n--${BOUNDARY}--\r\n`)];
}

/** One account's files in a real folder. Its transfers go over the phone's link. */
export function openNodeFiles(folder, link) {
  mkdirSync(folder, { recursive: true });
  const pathOf = (name) => join(folder, name);

  return {
    uriOf: pathOf,
    exists: async (name) => existsSync(pathOf(name)),
    keep: async (uri, name) => copyFileSync(uri, pathOf(name)),
    rename: async (name, newName) => renameSync(pathOf(name), pathOf(newName)),
    remove: async (name) => rmSync(pathOf(name), { force: true }),
    readBase64: async (name) => readFileSync(pathOf(name), "base64"),

    async upload(name, { url, headers, fields, signal, onProgress }) {
      const { status, data } = await link.request({
        method: "post",
        url,
        signal,
        headers: { ...headers, "Content-Type": MULTIPART_TYPE },
        data: Buffer.concat(multipart(fields, readFileSync(pathOf(name)))),
        responseType: "text",
        validateStatus: null,
        onUploadProgress: (event) => onProgress(event.progress),
      });
      return { status, body: data };
    },

    async download(name, { url, headers, signal }) {
      // As on Android, a download that fails leaves part of a file behind.
      writeFileSync(pathOf(name), "%PDF-");
      const { data } = await link.request({ url, headers, signal, responseType: "arraybuffer" });
      writeFileSync(pathOf(name), data);
    },
  };
}
