import { optionalText } from "@handrail/core/fields.js";
import { LIMITS } from "@handrail/core/limits.js";
import { Bind, Controller, Dependencies, Get, Query } from "@nestjs/common";
import { queryOf } from "../common/input.js";
import { RegulationsService } from "./regulations.service.js";

const searchQuery = queryOf({ q: optionalText(LIMITS.nameCharacters) });

@Controller("regulations")
@Dependencies(RegulationsService)
export class RegulationsController {
  constructor(regulations) {
    this.regulations = regulations;
  }

  @Get()
  @Bind(Query({ schema: searchQuery }))
  search({ q }) {
    return { items: this.regulations.search(q) };
  }
}
