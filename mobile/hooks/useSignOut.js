import { countOf } from "@handrail/core/text.js";
import { endSession } from "../api/account.js";
import { useServices } from "../context/ServicesContext.js";
import { useSession } from "../context/SessionContext.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { countUnsent } from "../database/outbox.js";
import { useConfirm } from "./useConfirm.js";
import { EXPORT_FILE } from "./useSharing.js";
import { useTask } from "./useTask.js";

/** It also serves someone who has no organisation yet, and so no workspace. */
export function useSignOut() {
  const { cache, push, clearImageCache } = useServices();
  const { runtime, session } = useSession();
  const workspace = useWorkspace();
  const confirm = useConfirm();

  async function isSure() {
    const { items, photos, problems } = await workspace.db.read(countUnsent);
    const unsent = items + photos + problems;
    const warning = `${countOf(unsent, "item has", "items have")} not been sent. Unsent work stays on this phone, hidden from others, and goes only when you sign in here again.`;
    return confirm({
      title: unsent > 0 ? "Sign out with unsent work?" : "Sign out?",
      message: unsent > 0 ? warning : "You will need a connection to sign in again.",
      action: "Sign out",
    });
  }

  return useTask("Could not sign out", async () => {
    if (workspace && !(await isSure())) return;
    await workspace?.files.remove(EXPORT_FILE);
    await cache.multiRemove(await cache.getAllKeys());
    await Promise.all([clearImageCache(), push.dismissAll(), push.setBadge(0)]);
    await runtime.session.clear();
    // Offline, the server cannot be told. The tokens are gone, and the session lapses by itself.
    endSession(runtime.clientOf(null), session.refreshToken).catch(() => {});
  });
}
