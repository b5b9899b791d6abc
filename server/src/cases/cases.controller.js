import { closingSchema } from "@handrail/core/cases.js";
import { Bind, Body, Controller, Dependencies, HttpCode, Post } from "@nestjs/common";
import { Access, CurrentUser } from "../auth/access.js";
import { IdParam } from "../common/input.js";
import { AlertsService } from "./alerts.service.js";
import { CasesService } from "./cases.service.js";

@Controller("forms/:id")
@Dependencies(CasesService, AlertsService)
export class CasesController {
  constructor(cases, alerts) {
    this.cases = cases;
    this.alerts = alerts;
  }

  @Post("acknowledge")
  @Access("supervisor")
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  acknowledge(user, id) {
    return this.alerts.acknowledge(user, id);
  }

  @Post("close")
  @Access("manager")
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam(), Body({ schema: closingSchema.prefault({}) }))
  close(manager, id, closing) {
    return this.cases.close(manager, id, closing);
  }
}
