import { id, wholeNumber } from "@handrail/core/fields.js";
import { Bind, Controller, Dependencies, Get, Query, Res } from "@nestjs/common";
import { CurrentUser } from "../auth/access.js";
import { queryOf } from "../common/input.js";
import { ChangesService } from "./changes.service.js";

const changesQuery = queryOf({
  since: wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }).default(0),
  epoch: id.optional(),
  wait: wholeNumber({ min: 0, max: 30 }).default(0),
});

@Controller("changes")
@Dependencies(ChangesService)
export class ChangesController {
  constructor(changes) {
    this.changes = changes;
  }

  @Get()
  @Bind(CurrentUser(), Query({ schema: changesQuery }), Res({ passthrough: true }))
  read(user, { wait, ...position }, reply) {
    if (wait === 0) return this.changes.read(user, position);
    const hangUp = new AbortController();
    reply.raw.once("close", () => hangUp.abort());
    return this.changes.waitForChange(user, position, { seconds: wait, signal: hangUp.signal });
  }
}
