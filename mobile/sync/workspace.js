import { createClient } from "../api/client.js";
import { connect } from "../database/connection.js";
import { createEngine } from "./engine.js";

/** All that belongs to one account on this phone: its database, its files and its sync. */
export async function openWorkspace({ services, session, userId }) {
  const listeners = new Set();

  const workspace = {
    userId,
    db: await connect(await services.openSqlite(`handrail-${userId}.db`)),
    files: await services.openFiles(userId),
    api: createClient({ services, session, userId }),
    clock: services.clock,
    newId: services.newId,
    push: services.push,

    isSignedIn: () => session.current()?.user.id === userId && !session.current().isExpired,

    /** Handlers are named for their events: changed, serverChanged, status and progress. */
    subscribe(handlers) {
      listeners.add(handlers);
      return () => listeners.delete(handlers);
    },

    emit(event, detail) {
      for (const handlers of listeners) handlers[event]?.(detail);
    },

    /** Saves the user's work in one transaction, then shows it and sets about sending it. */
    async commit(work) {
      const result = await workspace.db.write(work);
      workspace.emit("changed");
      workspace.sync.sendDue();
      return result;
    },
  };

  workspace.sync = createEngine(workspace);
  return workspace;
}
