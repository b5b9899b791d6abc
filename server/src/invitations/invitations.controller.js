import { invitationSchema } from "@handrail/core/accounts.js";
import { Bind, Body, Controller, Delete, Dependencies, Get, HttpCode, Post } from "@nestjs/common";
import { Access, CurrentUser } from "../auth/access.js";
import { IdParam } from "../common/input.js";
import { InvitationsService } from "./invitations.service.js";

@Controller("invitations")
@Access("admin")
@Dependencies(InvitationsService)
export class InvitationsController {
  constructor(invitations) {
    this.invitations = invitations;
  }

  @Get()
  @Bind(CurrentUser())
  list(admin) {
    return this.invitations.list(admin);
  }

  @Post()
  @Bind(CurrentUser(), Body({ schema: invitationSchema }))
  invite(admin, details) {
    return this.invitations.invite(admin, details);
  }

  @Delete(":id")
  @HttpCode(204)
  @Bind(CurrentUser(), IdParam())
  withdraw(admin, id) {
    return this.invitations.withdraw(admin, id);
  }

  @Post(":id/accept")
  @Access("account")
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  accept(user, id) {
    return this.invitations.accept(user, id);
  }
}
