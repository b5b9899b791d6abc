import { Module } from "@nestjs/common";
import { ChangesController } from "./changes.controller.js";
import { ChangesService } from "./changes.service.js";
import { ListenerService } from "./listener.service.js";

@Module({
  controllers: [ChangesController],
  providers: [ChangesService, ListenerService],
})
export class ChangesModule {}
