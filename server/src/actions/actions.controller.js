import { ACTION_STATUSES, assignmentSchema, moveSchema } from "@handrail/core/actions.js";
import { calendarDate, id, oneOf } from "@handrail/core/fields.js";
import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from "@nestjs/common";
import { z } from "zod";
import { CurrentUser } from "../auth/access.js";
import { IdParam, pagingBy, queryOf } from "../common/input.js";
import { ActionsService } from "./actions.service.js";
import { MovesService } from "./moves.service.js";

const listQuery = queryOf({
  status: oneOf({ ...ACTION_STATUSES, outstanding: "Open or in progress" }).optional(),
  overdue: z.stringbool().default(false),
  siteId: id.optional(),
  formId: id.optional(),
  assigneeId: id.optional(),
  ...pagingBy(calendarDate()),
});

@Controller("actions")
@Dependencies(ActionsService, MovesService)
export class ActionsController {
  constructor(actions, moves) {
    this.actions = actions;
    this.moves = moves;
  }

  @Get()
  @Bind(CurrentUser(), Query({ schema: listQuery }))
  list(user, query) {
    return this.actions.list(user, query);
  }

  @Get("count")
  @Bind(CurrentUser(), Query({ schema: listQuery }))
  count(user, query) {
    return this.actions.count(user, query);
  }

  @Get(":id")
  @Bind(CurrentUser(), IdParam())
  read(user, actionId) {
    return this.actions.read(user, actionId);
  }

  @Patch(":id")
  @Bind(CurrentUser(), IdParam(), Body({ schema: assignmentSchema.partial() }))
  reassign(user, actionId, changes) {
    return this.actions.reassign(user, actionId, changes);
  }

  @Post(":id/events")
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam(), Body({ schema: moveSchema }))
  move(user, actionId, move) {
    return this.moves.applyNow(user, actionId, move);
  }
}
