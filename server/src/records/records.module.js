import { Module } from "@nestjs/common";
import { TemplatesModule } from "../templates/templates.module.js";
import { RecordsController } from "./records.controller.js";
import { RecordsService } from "./records.service.js";

@Module({
  imports: [TemplatesModule],
  controllers: [RecordsController],
  providers: [RecordsService],
  exports: [RecordsService],
})
export class RecordsModule {}
