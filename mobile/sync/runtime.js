import { createClient } from "../api/client.js";
import { createSession } from "../api/session.js";
import { removeOldPhotos } from "./tidyFiles.js";
import { openWorkspace } from "./workspace.js";

const runtimes = new WeakMap();

function createRuntime(services) {
  const session = createSession(services.secrets);
  const workspaces = new Map();

  function workspaceOf(userId) {
    if (!workspaces.has(userId)) {
      const opening = openWorkspace({ services, session, userId });
      opening.catch(() => workspaces.delete(userId));
      workspaces.set(userId, opening);
    }
    return workspaces.get(userId);
  }

  return {
    session,
    workspaceOf,
    clientOf: (userId) => createClient({ services, session, userId }),
  };
}

/** The screens and the background task share one runtime, and so one connection to each database. */
export function runtimeOf(services) {
  if (!runtimes.has(services)) runtimes.set(services, createRuntime(services));
  return runtimes.get(services);
}

/** What the background task does, when the OS lets it run. */
export async function syncInBackground(services) {
  const { session, workspaceOf } = runtimeOf(services);
  const user = (await session.load())?.user;
  if (!user?.orgId) return;
  const workspace = await workspaceOf(user.id);
  await workspace.sync.syncOnce();
  await removeOldPhotos(workspace);
}
