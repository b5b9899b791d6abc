import { id } from "@handrail/core/fields.js";
import { Bind, Body, Controller, Dependencies, HttpCode, Post } from "@nestjs/common";
import { z } from "zod";
import { CurrentUser } from "../auth/access.js";
import { SyncService } from "./sync.service.js";

const itemSchema = z.object({
  id,
  entity: z.enum(["form", "followUp", "action", "actionEvent", "photo", "readNotices"]),
  entityId: id,
  op: z.enum(["upsert", "delete"]),
  payload: z.looseObject({}).nullish(),
});

@Controller("sync")
@Dependencies(SyncService)
export class SyncController {
  constructor(sync) {
    this.sync = sync;
  }

  @Post("outbox")
  @HttpCode(200)
  @Bind(CurrentUser(), Body({ schema: itemSchema }))
  receive(user, item) {
    return this.sync.receive(user, item);
  }
}
