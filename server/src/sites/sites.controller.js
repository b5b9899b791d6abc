import { siteChangeSchema, siteSchema } from "@handrail/core/sites.js";
import { Bind, Body, Controller, Dependencies, Patch, Post } from "@nestjs/common";
import { Access, CurrentUser } from "../auth/access.js";
import { IdParam } from "../common/input.js";
import { SitesService } from "./sites.service.js";

@Controller("sites")
@Access("admin")
@Dependencies(SitesService)
export class SitesController {
  constructor(sites) {
    this.sites = sites;
  }

  @Post()
  @Bind(CurrentUser(), Body({ schema: siteSchema }))
  create(admin, details) {
    return this.sites.create(admin, details);
  }

  @Patch(":id")
  @Bind(CurrentUser(), IdParam(), Body({ schema: siteChangeSchema }))
  change(admin, id, changes) {
    return this.sites.change(admin, id, changes);
  }
}
