import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { callbackify } from "node:util";
import { MEGABYTE } from "@handrail/core/limits.js";

// What file-type reads of a file to tell its format.
const HEAD_BYTES = 4100;

/** Files are spread over 256 folders, by the first two digits of their keys. */
export const relativePathOf = (key) => join(key.slice(0, 2), key);

export async function prepareFolders(mediaDir) {
  const names = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, "0"));
  await Promise.all(names.map((name) => mkdir(join(mediaDir, name), { recursive: true })));
}

export const removeFile = (file) => rm(file.path, { force: true });

/**
 * A multer storage engine. Unlike multer's own, it has a file flushed to disk before the upload is
 * confirmed, and keeps the file's first bytes so that its real type can be told.
 */
export function durableStorage(mediaDir) {
  async function store(_request, file) {
    const key = randomUUID();
    // With a path on it, multer removes the file if the request is cut off.
    file.path = join(mediaDir, relativePathOf(key));

    let head = Buffer.alloc(0);
    file.stream.on("data", (chunk) => {
      if (head.length < HEAD_BYTES) head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
    });
    const target = createWriteStream(file.path, { flush: true, highWaterMark: MEGABYTE });
    try {
      await pipeline(file.stream, target);
    } catch (error) {
      await removeFile(file);
      throw error;
    }
    return { key, head, size: target.bytesWritten };
  }

  return {
    _handleFile: callbackify(store),
    _removeFile: callbackify((_request, file) => removeFile(file)),
  };
}
