import { documentReferencesSchema, documentSchema } from "@handrail/core/documents.js";
import { Bind, Body, Controller, Dependencies, HttpCode, Patch, Post } from "@nestjs/common";
import { Access, CurrentUser } from "../auth/access.js";
import { IdParam } from "../common/input.js";
import { DocumentsService } from "./documents.service.js";

@Controller("documents")
@Access("manager")
@Dependencies(DocumentsService)
export class DocumentsController {
  constructor(documents) {
    this.documents = documents;
  }

  @Post()
  @Bind(CurrentUser(), Body({ schema: documentSchema }))
  publish(manager, details) {
    return this.documents.publish(manager, details);
  }

  @Patch(":id")
  @Bind(CurrentUser(), IdParam(), Body({ schema: documentReferencesSchema }))
  setReferences(manager, id, references) {
    return this.documents.change(manager, id, references);
  }

  @Post(":id/retire")
  @HttpCode(200)
  @Bind(CurrentUser(), IdParam())
  retire(manager, id) {
    return this.documents.change(manager, id, { status: "retired" });
  }
}
