import { organisationSchema } from "@handrail/core/accounts.js";
import { Bind, Body, Controller, Dependencies, Post } from "@nestjs/common";
import { Access, CurrentUser } from "../auth/access.js";
import { OrganisationsService } from "./organisations.service.js";

@Controller("organisations")
@Dependencies(OrganisationsService)
export class OrganisationsController {
  constructor(organisations) {
    this.organisations = organisations;
  }

  @Post()
  @Access("account")
  @Bind(CurrentUser(), Body({ schema: organisationSchema }))
  create(founder, details) {
    return this.organisations.create(founder, details);
  }
}
