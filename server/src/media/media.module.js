import { Module } from "@nestjs/common";
import { MulterModule } from "@nestjs/platform-express";
import { CONFIG } from "../common/tokens.js";
import { widestRuleFor } from "./fileRules.js";
import { MediaController } from "./media.controller.js";
import { MediaService } from "./media.service.js";
import { durableStorage, prepareFolders } from "./storage.js";

async function uploadSettings({ mediaDir }) {
  await prepareFolders(mediaDir);
  return {
    storage: durableStorage(mediaDir),
    limits: (request) => ({ files: 1, fields: 5, fileSize: widestRuleFor(request.user).bytes }),
  };
}

@Module({
  imports: [MulterModule.registerAsync({ inject: [CONFIG], useFactory: uploadSettings })],
  controllers: [MediaController],
  providers: [MediaService],
  exports: [MediaService],
})
export class MediaModule {}
