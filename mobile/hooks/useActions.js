import { ACTION_STATUSES, isAssigneeMove, isOverdue } from "@handrail/core/actions.js";
import { LIMITS } from "@handrail/core/limits.js";
import {
  countActions,
  decideOnAction,
  fetchAction,
  fetchActions,
  reassignAction,
} from "../api/actions.js";
import { useDirectory } from "../context/DirectoryContext.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { findOwnAction, listOwnActions, listOwnActionsOfForm } from "../database/actions.js";
import { moveAction, raiseAction } from "../sync/queueWork.js";
import { useLocalQuery, usePagedQuery, useRemoteQuery, useServerCall } from "./useQueries.js";
import { useToday } from "./useTime.js";

function useOwnActions(status, isWanted) {
  const { me } = useDirectory();
  const chosen = status === "outstanding" ? ["open", "in_progress"] : [status];
  const statuses = status ? chosen : Object.keys(ACTION_STATUSES);
  return useLocalQuery(["actions", statuses], (db) => listOwnActions(db, me, statuses), {
    select: (actions) => actions.filter(isWanted),
  });
}

/** What the user still has to do. */
export function useMyOpenActions() {
  const { me } = useDirectory();
  return useOwnActions("outstanding", (action) => action.assigneeId === me.id).data ?? [];
}

/** The user's own actions come from the phone, and everyone's from the server. */
export function useActionList({ scope, ...filters }) {
  const today = useToday();
  const { status, overdue, siteId } = filters;
  const enabled = scope === "all";
  const mine = useOwnActions(
    status,
    (action) => (!overdue || isOverdue(action, today)) && (!siteId || action.siteId === siteId),
  );
  const all = usePagedQuery("actions", fetchActions, filters, { enabled });
  const total = useRemoteQuery(["actionCount", filters], (api) => countActions(api, filters), {
    enabled,
  });
  return enabled
    ? { query: all, count: total.data?.count }
    : { query: mine, count: mine.data?.length };
}

/** Offline, it still has the ones that the user raised or was given. */
export function useActionsOfForm(formId) {
  const { me } = useDirectory();
  const own =
    useLocalQuery(["formActions", formId], (db) => listOwnActionsOfForm(db, me, formId)).data ?? [];
  const shared = useRemoteQuery(["formActions", formId], (api) =>
    fetchActions(api, { formId, limit: LIMITS.rowsPerPage }),
  );
  const others =
    shared.data?.items.filter(({ id }) => !own.some((action) => action.id === id)) ?? [];
  return [...own, ...others];
}

export function useAction(id) {
  const { me } = useDirectory();
  const own = useLocalQuery(["action", id], (db) => findOwnAction(db, me, id));
  const remote = useRemoteQuery(["action", id], (api) => fetchAction(api, id), {
    enabled: own.data === null,
  });
  return own.data === null ? remote : own;
}

export function useActionWork() {
  const workspace = useWorkspace();
  const callServer = useServerCall();
  return {
    raise: (details) => raiseAction(workspace, details),
    reassign: (action, assignment) =>
      callServer((api) => reassignAction(api, action.id, assignment)),
    /** The assignee's moves go through the outbox. A decision must rest on the current record. */
    move: (action, move) =>
      isAssigneeMove(move.toStatus)
        ? moveAction(workspace, action, move)
        : callServer((api) => decideOnAction(api, action.id, move)),
  };
}
