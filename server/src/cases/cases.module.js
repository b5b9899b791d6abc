import { Module } from "@nestjs/common";
import { NoticesModule } from "../notices/notices.module.js";
import { AlertsService } from "./alerts.service.js";
import { CasesController } from "./cases.controller.js";
import { CasesService } from "./cases.service.js";

@Module({
  imports: [NoticesModule],
  controllers: [CasesController],
  providers: [AlertsService, CasesService],
  exports: [AlertsService, CasesService],
})
export class CasesModule {}
