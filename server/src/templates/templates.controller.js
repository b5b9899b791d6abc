import { randomUUID } from "node:crypto";
import { templateSchema } from "@handrail/core/templates.js";
import { Bind, Body, Controller, Dependencies, Get, HttpCode, Post, Put } from "@nestjs/common";
import { Access, CurrentUser } from "../auth/access.js";
import { IdParam } from "../common/input.js";
import { TemplatesService } from "./templates.service.js";

@Controller("templates")
@Access("admin")
@Dependencies(TemplatesService)
export class TemplatesController {
  constructor(templates) {
    this.templates = templates;
  }

  @Get()
  @Bind(CurrentUser())
  list(admin) {
    return this.templates.list(admin);
  }

  @Post()
  @Bind(CurrentUser(), Body({ schema: templateSchema }))
  create(admin, details) {
    return this.templates.save(admin, randomUUID(), details);
  }

  @Get(":id")
  @Bind(CurrentUser(), IdParam())
  read(admin, id) {
    return this.templates.read(admin, id);
  }

  @Put(":id")
  @Bind(CurrentUser(), IdParam(), Body({ schema: templateSchema }))
  save(admin, id, details) {
    return this.templates.save(admin, id, details);
  }

  @Post(":id/publish")
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  publish(admin, id) {
    return this.templates.publish(admin, id);
  }

  @Post(":id/retire")
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  retire(admin, id) {
    return this.templates.retire(admin, id);
  }
}
