import { id } from "@handrail/core/fields.js";
import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Post,
  Res,
  UploadedFile,
  UseInterceptors,
} from "@nestjs/common";
import { FileInterceptor } from "@nestjs/platform-express";
import { z } from "zod";
import { CurrentUser } from "../auth/access.js";
import { IdParam } from "../common/input.js";
import { CONFIG } from "../common/tokens.js";
import { MediaService } from "./media.service.js";
import { SizeLimitInterceptor } from "./sizeLimit.interceptor.js";
import { relativePathOf } from "./storage.js";

@Controller("media")
@Dependencies(MediaService, CONFIG)
export class MediaController {
  constructor(media, config) {
    this.media = media;
    this.config = config;
  }

  @Post()
  @UseInterceptors(SizeLimitInterceptor, FileInterceptor("file"))
  @Bind(CurrentUser(), Body({ schema: z.object({ id }) }), UploadedFile())
  upload(user, body, file) {
    return this.media.receive(user, body.id, file);
  }

  @Get(":key")
  @Bind(CurrentUser(), IdParam("key"), Res())
  async download(user, key, response) {
    const { contentType } = await this.media.find(user, key);
    response.type(contentType).sendFile(relativePathOf(key), { root: this.config.mediaDir });
  }
}
