import { wholeNumber } from "@handrail/core/fields.js";
import { signOffSchema } from "@handrail/core/forms.js";
import { Bind, Body, Controller, Dependencies, Get, HttpCode, Param, Post } from "@nestjs/common";
import { Access, CurrentUser } from "../auth/access.js";
import { IdParam } from "../common/input.js";
import { FormsService } from "./forms.service.js";

const revisionSchema = wholeNumber({ min: 1, max: 10_000 });

@Controller("forms/:id")
@Dependencies(FormsService)
export class FormsController {
  constructor(forms) {
    this.forms = forms;
  }

  @Get()
  @Bind(CurrentUser(), IdParam())
  read(user, id) {
    return this.forms.read(user, id);
  }

  @Get("submissions/:revision")
  @Bind(CurrentUser(), IdParam(), Param("revision", { schema: revisionSchema }))
  readPastSubmission(user, id, revision) {
    return this.forms.readPastSubmission(user, id, revision);
  }

  @Post("signoff")
  @Access("supervisor")
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam(), Body({ schema: signOffSchema }))
  decide(user, id, signOff) {
    return this.forms.decide(user, id, signOff);
  }
}
