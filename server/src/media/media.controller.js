import { id } from "@handrail/core/fields.js";
import { Bind, Controller, Dependencies, Get, Post, Req, StreamableFile } from "@nestjs/common";
import { z } from "zod";
import { CurrentUser } from "../auth/access.js";
import { invalid, unreadable } from "../common/errors.js";
import { IdParam, parse } from "../common/input.js";
import { overLimit, widestRuleFor } from "./fileRules.js";
import { MediaService } from "./media.service.js";

const MULTIPART_ALLOWANCE_BYTES = 64 * 1024;

const fieldsSchema = z.object({ id });

async function readFilePart(request, rule) {
  // A body that cannot fit is refused before any of it is read.
  const announcedBytes = Number(request.headers["content-length"]);
  if (announcedBytes > rule.bytes + MULTIPART_ALLOWANCE_BYTES) throw overLimit(rule);

  // One byte past the limit is let through, so that the stored size shows a file to be too large.
  const limits = { files: 1, fields: 5, fileSize: rule.bytes + 1 };
  const part = await request.file({ limits }).catch(() => Promise.reject(unreadable()));
  if (!part) throw invalid({ file: "Attach the file." });
  return part;
}

@Controller("media")
@Dependencies(MediaService)
export class MediaController {
  constructor(media) {
    this.media = media;
  }

  @Post()
  @Bind(CurrentUser(), Req())
  async upload(user, request) {
    const part = await readFilePart(request, widestRuleFor(user));
    try {
      const fields = parse(fieldsSchema, { id: part.fields.id?.value });
      return await this.media.receive(user, fields.id, part.file);
    } finally {
      // A client reads a refusal only once it has finished sending.
      part.file.resume();
    }
  }

  @Get(":key")
  @Bind(CurrentUser(), IdParam("key"))
  async download(user, key) {
    const { stream, contentType, size } = await this.media.read(user, key);
    return new StreamableFile(stream, { type: contentType, length: size });
  }
}
