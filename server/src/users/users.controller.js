import { mySitesSchema, nameSchema, userChangeSchema } from "@handrail/core/accounts.js";
import { Bind, Body, Controller, Dependencies, Get, Patch, Put } from "@nestjs/common";
import { Access, CurrentUser } from "../auth/access.js";
import { IdParam } from "../common/input.js";
import { UsersService } from "./users.service.js";

@Controller()
@Dependencies(UsersService)
export class UsersController {
  constructor(users) {
    this.users = users;
  }

  @Get("me")
  @Access("account")
  @Bind(CurrentUser())
  account(user) {
    return this.users.account(user);
  }

  @Patch("me")
  @Access("account")
  @Bind(CurrentUser(), Body({ schema: nameSchema }))
  rename(user, { name }) {
    return this.users.rename(user, name);
  }

  @Put("me/sites")
  @Access("supervisor")
  @Bind(CurrentUser(), Body({ schema: mySitesSchema }))
  chooseSites(user, { siteIds }) {
    return this.users.chooseSites(user, siteIds);
  }

  @Get("users")
  @Access("admin")
  @Bind(CurrentUser())
  list(admin) {
    return this.users.list(admin);
  }

  @Patch("users/:id")
  @Access("admin")
  @Bind(CurrentUser(), IdParam(), Body({ schema: userChangeSchema }))
  change(admin, id, changes) {
    return this.users.change(admin, id, changes);
  }
}
