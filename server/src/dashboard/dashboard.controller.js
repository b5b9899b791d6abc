import { id, wholeNumber } from "@handrail/core/fields.js";
import { Bind, Controller, Dependencies, Get, Query } from "@nestjs/common";
import { Access, CurrentUser } from "../auth/access.js";
import { IdParam, queryOf } from "../common/input.js";
import { DashboardService } from "./dashboard.service.js";

const dashboardQuery = queryOf({
  days: wholeNumber({ min: 1, max: 90 }).default(30),
  siteId: id.optional(),
});

@Controller()
@Dependencies(DashboardService)
export class DashboardController {
  constructor(dashboard) {
    this.dashboard = dashboard;
  }

  @Get("dashboard")
  @Access("supervisor")
  @Bind(CurrentUser(), Query({ schema: dashboardQuery }))
  read(user, query) {
    return this.dashboard.read(user, query);
  }

  @Get("sites/:id/totals")
  @Bind(CurrentUser(), IdParam())
  siteTotals(user, siteId) {
    return this.dashboard.siteTotals(user, siteId);
  }
}
