import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { mkdir, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Dependencies, Injectable } from "@nestjs/common";
import { fileTypeFromBuffer } from "file-type";
import { unreadable } from "../common/errors.js";
import { CONFIG } from "../common/tokens.js";

// What file-type reads of a file to tell its format.
const HEAD_BYTES = 4100;

/** Files are spread over 256 folders, by the first two digits of their keys. */
@Injectable()
@Dependencies(CONFIG)
export class StorageService {
  constructor(config) {
    this.mediaDir = config.mediaDir;
  }

  async onModuleInit() {
    const names = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, "0"));
    await Promise.all(names.map((name) => mkdir(join(this.mediaDir, name), { recursive: true })));
  }

  /** Streams a file to disk and flushes it. Its type is told from its bytes, not from its name. */
  async store(stream) {
    const key = randomUUID();
    let head = Buffer.alloc(0);
    let size = 0;
    async function* measured() {
      for await (const chunk of stream) {
        if (size < HEAD_BYTES) head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
        size += chunk.length;
        yield chunk;
      }
    }

    try {
      await writeFile(this.pathOf(key), measured(), { flush: true });
    } catch (error) {
      await this.remove(key);
      // A system call's error is the disk's. Any other means that the upload broke off.
      throw error.syscall ? error : unreadable();
    }
    return { key, size, contentType: (await fileTypeFromBuffer(head))?.mime };
  }

  async read(key) {
    const { size } = await stat(this.pathOf(key));
    return { size, stream: createReadStream(this.pathOf(key)) };
  }

  remove(key) {
    return rm(this.pathOf(key), { force: true });
  }

  pathOf(key) {
    return join(this.mediaDir, key.slice(0, 2), key);
  }
}
