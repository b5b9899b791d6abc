import { dateIn } from "@handrail/core/dates.js";
import { mayOverseeAction, maySeeAction } from "@handrail/core/permissions.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { conflict, forbidden, invalid, notFound } from "../common/errors.js";
import { toPage } from "../common/input.js";
import { CLOCK } from "../common/tokens.js";
import { Database } from "../database/database.js";
import { findFormAccess } from "../forms/forms.repository.js";
import { assignedNotice, rescheduledNotice } from "../notices/messages.js";
import { NoticesService } from "../notices/notices.service.js";
import { findSite } from "../sites/sites.repository.js";
import { findMember } from "../users/users.repository.js";
import {
  countActions,
  findAction,
  insertAction,
  listActions,
  listOpenlySharedActions,
  updateAction,
} from "./actions.repository.js";
import { addToHistory, announceAction } from "./history.js";

@Injectable()
@Dependencies(Database, NoticesService, CLOCK)
export class ActionsService {
  constructor(db, notices, clock) {
    this.db = db;
    this.notices = notices;
    this.clock = clock;
  }

  async findVisible(db, user, id) {
    const action = await findAction(db, user.orgId, id);
    return action && maySeeAction(user, action) ? action : null;
  }

  async require(db, user, id) {
    const action = await this.findVisible(db, user, id);
    if (!action) throw notFound("action");
    return action;
  }

  read(user, id) {
    return this.require(this.db, user, id);
  }

  withOverdueDate(user, { overdue, ...filters }) {
    return { ...filters, overdueOn: overdue ? dateIn(this.clock.now(), user.timeZone) : null };
  }

  async list(user, query) {
    const filters = this.withOverdueDate(user, query);
    const rows = await listActions(this.db, user, { ...filters, limit: query.limit + 1 });
    return toPage(rows, { limit: query.limit, sortValueOf: (action) => action.dueDate });
  }

  async count(user, query) {
    return { count: await countActions(this.db, user, this.withOverdueDate(user, query)) };
  }

  /** The assignee may have been deactivated while the phone was offline. The action still stands. */
  async raise(tx, user, { photos, createdAt, ...details }) {
    const site = await findSite(tx, user.orgId, details.siteId);
    if (!site) throw invalid({ siteId: "Choose one of your organisation's sites." });
    if (!(await findMember(tx, user.orgId, details.assigneeId))) {
      throw invalid({ assigneeId: "Choose someone in your organisation." });
    }

    const action = {
      ...details,
      orgId: user.orgId,
      assignerId: user.id,
      siteName: site.name,
      status: "open",
      confidential: details.confidential || (await this.hasConfidentialForm(tx, user, details)),
      updatedAt: this.clock.now(),
      history: [],
    };
    if (!(await insertAction(tx, action))) throw conflict("This action has already been raised.");
    await addToHistory(tx, action, { type: "raised", userId: user.id, at: createdAt, photos });
    await this.tell(tx, user, action.assigneeId, assignedNotice(action, user));
  }

  async hasConfidentialForm(tx, user, { formId }) {
    if (!formId) return false;
    // With the form locked, it either is here already or will find this action when it arrives.
    await tx.lock(formId);
    const form = await findFormAccess(tx, user.orgId, formId);
    return form?.confidential ?? false;
  }

  async makeConfidential(tx, user, formId) {
    for (const { id } of await listOpenlySharedActions(tx, user.orgId, formId)) {
      await tx.lock(id);
      const action = await findAction(tx, user.orgId, id);
      await updateAction(tx, { ...action, confidential: true });
      announceAction(tx, action);
    }
  }

  reassign(user, id, changes) {
    return this.db.write(user.orgId, async (tx) => {
      await tx.lock(id);
      const before = await this.require(tx, user, id);
      if (!mayOverseeAction(user, before)) {
        throw forbidden("Only the person who raised this action, or a supervisor, can change it.");
      }
      if (before.status === "verified") throw conflict("This action has been verified and closed.");

      const action = { ...before, ...changes, updatedAt: this.clock.now() };
      const isHandedOver = action.assigneeId !== before.assigneeId;
      if (!isHandedOver && action.dueDate === before.dueDate) return before;
      const assignee = await findMember(tx, user.orgId, action.assigneeId);
      if (isHandedOver && !assignee?.active) {
        throw invalid({ assigneeId: "Choose someone who is active in your organisation." });
      }

      await updateAction(tx, action);
      await addToHistory(tx, action, {
        type: "reassigned",
        userId: user.id,
        fromStatus: before.status,
      });
      announceAction(tx, before);
      const notice = isHandedOver ? assignedNotice : rescheduledNotice;
      await this.tell(tx, user, action.assigneeId, notice(action, user));
      return findAction(tx, user.orgId, id);
    });
  }

  /** Nobody is told of what they did themselves. */
  async tell(tx, actor, userId, notice) {
    if (userId !== actor.id) await this.notices.notify(tx, userId, notice);
  }
}
