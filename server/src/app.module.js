import { Module } from "@nestjs/common";
import { ActionsModule } from "./actions/actions.module.js";
import { AuthModule } from "./auth/auth.module.js";
import { CasesModule } from "./cases/cases.module.js";
import { ChangesModule } from "./changes/changes.module.js";
import { CLOCK, CONFIG, LOGGER, MAILER } from "./common/tokens.js";
import { DashboardModule } from "./dashboard/dashboard.module.js";
import { Database } from "./database/database.js";
import { DocumentsModule } from "./documents/documents.module.js";
import { FormsModule } from "./forms/forms.module.js";
import { HealthModule } from "./health/health.module.js";
import { InvitationsModule } from "./invitations/invitations.module.js";
import { JobsModule } from "./jobs/jobs.module.js";
import { MediaModule } from "./media/media.module.js";
import { OrganisationsModule } from "./organisations/organisations.module.js";
import { RecordsModule } from "./records/records.module.js";
import { RegulationsModule } from "./regulations/regulations.module.js";
import { SitesModule } from "./sites/sites.module.js";
import { SyncModule } from "./sync/sync.module.js";
import { TemplatesModule } from "./templates/templates.module.js";
import { UsersModule } from "./users/users.module.js";

@Module({
  imports: [
    HealthModule,
    AuthModule,
    OrganisationsModule,
    UsersModule,
    InvitationsModule,
    SitesModule,
    TemplatesModule,
    RecordsModule,
    FormsModule,
    CasesModule,
    ActionsModule,
    DocumentsModule,
    RegulationsModule,
    DashboardModule,
    MediaModule,
    SyncModule,
    ChangesModule,
    JobsModule,
  ],
})
export class AppModule {
  /** Offers the database, and whatever touches the outside world, to every feature. */
  static using({ config, mailer, logger, clock }) {
    return {
      module: AppModule,
      global: true,
      providers: [
        Database,
        { provide: CONFIG, useValue: config },
        { provide: MAILER, useValue: mailer },
        { provide: LOGGER, useValue: logger },
        { provide: CLOCK, useValue: clock },
      ],
      exports: [Database, CONFIG, MAILER, LOGGER, CLOCK],
    };
  }
}
