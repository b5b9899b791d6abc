import { ACTION_STATUSES, isAssigneeMove, mayMove } from "@handrail/core/actions.js";
import { mayOverseeAction, maySeeAction } from "@handrail/core/permissions.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { conflict, forbidden, invalid, notFound } from "../common/errors.js";
import { CLOCK } from "../common/tokens.js";
import { Database } from "../database/database.js";
import { doneNotice, reopenedNotice } from "../notices/messages.js";
import { findAction, updateAction } from "./actions.repository.js";
import { ActionsService } from "./actions.service.js";
import { addToHistory } from "./history.js";

const notAssignee = () => forbidden("Only the assignee can start or finish an action.");

const isRepeat = (action, move) => action.history.some((event) => event.id === move.id);

function refusalOf(user, action, toStatus) {
  if (isAssigneeMove(toStatus) && action.assigneeId !== user.id) return notAssignee();
  if (!isAssigneeMove(toStatus) && !mayOverseeAction(user, action)) {
    return forbidden("Only the person who raised this action, or a supervisor, can decide on it.");
  }
  return conflict(`This action is now ${ACTION_STATUSES[action.status].toLowerCase()}.`);
}

/** Moves an action from one status to the next. */
@Injectable()
@Dependencies(Database, ActionsService, CLOCK)
export class MovesService {
  constructor(db, actions, clock) {
    this.db = db;
    this.actions = actions;
    this.clock = clock;
  }

  /** A move made with a connection. One that does not fit is refused. */
  applyNow(user, actionId, move) {
    return this.db.write(user.orgId, async (tx) => {
      await tx.lock(actionId);
      const action = await this.actions.require(tx, user, actionId);
      if (isRepeat(action, move)) return action;
      if (!mayMove(user, action, move.toStatus)) throw refusalOf(user, action, move.toStatus);
      await this.record(tx, user, action, { ...move, type: "moved" });
      return findAction(tx, user.orgId, actionId);
    });
  }

  /** A move from an outbox. One that no longer fits keeps its comment and photos in the history. */
  async applyQueued(tx, user, actionId, move) {
    if (!isAssigneeMove(move.toStatus)) {
      throw invalid({
        toStatus: "Verifying and reopening need a connection, and cannot be queued.",
      });
    }
    const action = await findAction(tx, user.orgId, actionId);
    if (!action) throw notFound("action");
    const wasEverAssignee = action.history.some((event) => event.assigneeId === user.id);
    if (!wasEverAssignee) throw maySeeAction(user, action) ? notAssignee() : notFound("action");
    if (isRepeat(action, move)) return;

    const outcome = mayMove(user, action, move.toStatus)
      ? { type: "moved" }
      : { type: "overtaken", toStatus: action.status };
    await this.record(tx, user, action, { ...move, ...outcome });
  }

  async record(tx, user, before, { toStatus, ...event }) {
    const action = { ...before, status: toStatus, updatedAt: this.clock.now() };
    await updateAction(tx, action);
    await addToHistory(tx, action, { ...event, userId: user.id, fromStatus: before.status });

    if (toStatus === before.status) return;
    if (toStatus === "done") {
      await this.actions.tell(tx, user, action.assignerId, doneNotice(action, user));
    }
    if (toStatus === "open") {
      await this.actions.tell(tx, user, action.assigneeId, reopenedNotice(action, user));
    }
  }
}
