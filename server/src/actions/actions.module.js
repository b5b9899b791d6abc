import { Module } from "@nestjs/common";
import { NoticesModule } from "../notices/notices.module.js";
import { ActionsController } from "./actions.controller.js";
import { ActionsService } from "./actions.service.js";
import { MovesService } from "./moves.service.js";

@Module({
  imports: [NoticesModule],
  controllers: [ActionsController],
  providers: [ActionsService, MovesService],
  exports: [ActionsService, MovesService],
})
export class ActionsModule {}
