import { actionSchema, moveSchema } from "@handrail/core/actions.js";
import { id, listOf } from "@handrail/core/fields.js";
import { followUpSchema } from "@handrail/core/followUps.js";
import { formPayloadSchema } from "@handrail/core/forms.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { z } from "zod";
import { ActionsService } from "../actions/actions.service.js";
import { MovesService } from "../actions/moves.service.js";
import { CasesService } from "../cases/cases.service.js";
import { invalid } from "../common/errors.js";
import { parse } from "../common/input.js";
import { Database } from "../database/database.js";
import { FormsService } from "../forms/forms.service.js";
import { IntakeService } from "../forms/intake.service.js";
import { findOwnForm } from "../forms/ownForms.js";
import { MediaService } from "../media/media.service.js";
import { NoticesService } from "../notices/notices.service.js";
import { claimItem } from "./sync.repository.js";

// Forms are most of what the server takes in, and a compiled schema reads one in half the time.
const formSchema = z.compile(formPayloadSchema);
const readNoticesSchema = z.object({ ids: listOf(id, { limit: 100_000, noun: "notices" }) });

@Injectable()
@Dependencies(
  Database,
  IntakeService,
  FormsService,
  CasesService,
  ActionsService,
  MovesService,
  MediaService,
  NoticesService,
)
export class SyncService {
  constructor(db, intake, forms, cases, actions, moves, media, notices) {
    this.db = db;
    this.intake = intake;
    this.forms = forms;
    this.cases = cases;
    this.actions = actions;
    this.moves = moves;
    this.media = media;
    this.notices = notices;
  }

  /** Applies an item once, however often it arrives, and answers with its record as it now is. */
  async receive(user, item) {
    try {
      const record = await this.recordAfter(user, item, async (tx) => {
        if (await claimItem(tx, item)) await this.apply(tx, user, item);
      });
      return { id: item.id, record };
    } catch (error) {
      if (error.status === 409) {
        error.record = await this.recordAfter(user, item, (tx) => tx.lock(item.entityId));
      }
      throw error;
    }
  }

  /** `work` takes the record's lock, so the record is still current when the counter is read. */
  async recordAfter(user, item, work) {
    const { result, changeNumber } = await this.db.writeNumbered(user.orgId, async (tx) => {
      await work(tx);
      return this.findRecord(tx, user, item);
    });
    return result && { ...result, changeNumber };
  }

  apply(tx, user, { id: itemId, entity, op, entityId, payload }) {
    // A follow-up or a move may leave its own id out, and then goes by its item's.
    const read = (schema) => parse(schema, { id: itemId, ...payload });

    switch (`${op} ${entity}`) {
      case "upsert form":
        return this.intake.receive(tx, user, { ...read(formSchema), id: entityId });
      case "delete form":
        return this.intake.remove(tx, user, entityId);
      case "upsert followUp":
        return this.cases.addFollowUp(tx, user, entityId, read(followUpSchema));
      case "upsert action":
        return this.actions.raise(tx, user, { ...read(actionSchema), id: entityId });
      case "upsert actionEvent":
        return this.moves.applyQueued(tx, user, entityId, read(moveSchema));
      case "delete photo":
        return this.media.markLost(tx, user, entityId);
      case "upsert readNotices":
        return this.notices.markRead(tx, user, read(readNoticesSchema).ids);
      default:
        throw invalid({ op: `The entity ${entity} does not take the op ${op}.` });
    }
  }

  findRecord(tx, user, { entity, entityId }) {
    switch (entity) {
      case "form":
        return findOwnForm(tx, user, entityId);
      case "followUp":
        return this.forms.findVisible(tx, user, entityId);
      case "action":
      case "actionEvent":
        return this.actions.findVisible(tx, user, entityId);
      default:
        return null;
    }
  }
}
