import { Module } from "@nestjs/common";
import { ActionsModule } from "../actions/actions.module.js";
import { CasesModule } from "../cases/cases.module.js";
import { FormsModule } from "../forms/forms.module.js";
import { MediaModule } from "../media/media.module.js";
import { NoticesModule } from "../notices/notices.module.js";
import { SyncController } from "./sync.controller.js";
import { SyncService } from "./sync.service.js";

@Module({
  imports: [ActionsModule, CasesModule, FormsModule, MediaModule, NoticesModule],
  controllers: [SyncController],
  providers: [SyncService],
})
export class SyncModule {}
