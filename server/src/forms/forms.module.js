import { Module } from "@nestjs/common";
import { ActionsModule } from "../actions/actions.module.js";
import { CasesModule } from "../cases/cases.module.js";
import { NoticesModule } from "../notices/notices.module.js";
import { TemplatesModule } from "../templates/templates.module.js";
import { FormsController } from "./forms.controller.js";
import { FormsService } from "./forms.service.js";
import { IntakeService } from "./intake.service.js";
import { SubmissionsService } from "./submissions.service.js";

@Module({
  imports: [ActionsModule, CasesModule, NoticesModule, TemplatesModule],
  controllers: [FormsController],
  providers: [FormsService, IntakeService, SubmissionsService],
  exports: [FormsService, IntakeService],
})
export class FormsModule {}
