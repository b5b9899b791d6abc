import { Module } from "@nestjs/common";
import { SitesModule } from "../sites/sites.module.js";
import { TemplatesModule } from "../templates/templates.module.js";
import { UsersModule } from "../users/users.module.js";
import { OrganisationsController } from "./organisations.controller.js";
import { OrganisationsService } from "./organisations.service.js";

@Module({
  imports: [SitesModule, TemplatesModule, UsersModule],
  controllers: [OrganisationsController],
  providers: [OrganisationsService],
})
export class OrganisationsModule {}
