import { Readable } from "node:stream";
import { calendarDate, id, oneOf } from "@handrail/core/fields.js";
import { KINDS } from "@handrail/core/forms.js";
import { Bind, Controller, Dependencies, Get, Query, Res } from "@nestjs/common";
import { z } from "zod";
import { Access, CurrentUser } from "../auth/access.js";
import { pagingBy, queryOf } from "../common/input.js";
import { createCsvWriter } from "./csv.js";
import { RecordsService } from "./records.service.js";

const FILTERS = {
  status: z.enum(["submitted", "returned", "signed_off"]).optional(),
  siteId: id.optional(),
  kind: z
    .string()
    .transform((kinds) => kinds.split(","))
    .pipe(z.array(oneOf(KINDS)))
    .optional(),
  result: z.enum(["pass", "fail", "scored"]).optional(),
  from: calendarDate().optional(),
  to: calendarDate().optional(),
  failedQuestionId: id.optional(),
  open: z.stringbool().optional(),
};

const filterQuery = queryOf(FILTERS);
const listQuery = queryOf({ ...FILTERS, ...pagingBy(), order: z.literal("newest").optional() });

@Controller("forms")
@Dependencies(RecordsService)
export class RecordsController {
  constructor(records) {
    this.records = records;
  }

  /** Submitted forms are the sign-off queue, unless they are asked for newest first. */
  @Get()
  @Bind(CurrentUser(), Query({ schema: listQuery }))
  list(user, { order, ...query }) {
    const isQueue = query.status === "submitted" && order !== "newest";
    return isQueue ? this.records.queue(user, query) : this.records.list(user, query);
  }

  @Get("count")
  @Bind(CurrentUser(), Query({ schema: filterQuery }))
  count(user, filters) {
    return this.records.count(user, filters);
  }

  @Get("urgent")
  @Access("supervisor")
  @Bind(CurrentUser())
  async urgent(user) {
    return { items: await this.records.urgent(user) };
  }

  @Get("export")
  @Access("manager")
  @Bind(CurrentUser(), Query({ schema: filterQuery }), Res())
  export(manager, filters, reply) {
    return reply
      .type("text/csv; charset=utf-8")
      .header("Content-Disposition", 'attachment; filename="handrail-records.csv"')
      .send(Readable.from(this.records.csvRows(manager, filters)).compose(createCsvWriter()));
  }
}
