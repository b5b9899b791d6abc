import { Module } from "@nestjs/common";
import { RecordsModule } from "../records/records.module.js";
import { TemplatesModule } from "../templates/templates.module.js";
import { DashboardController } from "./dashboard.controller.js";
import { DashboardService } from "./dashboard.service.js";

@Module({
  imports: [RecordsModule, TemplatesModule],
  controllers: [DashboardController],
  providers: [DashboardService],
})
export class DashboardModule {}
