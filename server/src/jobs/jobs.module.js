import { Module } from "@nestjs/common";
import { CasesModule } from "../cases/cases.module.js";
import { JobsService } from "./jobs.service.js";

@Module({
  imports: [CasesModule],
  providers: [JobsService],
})
export class JobsModule {}
