import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";
import { LOCAL, REMOTE } from "../context/queryClient.js";
import { useServices } from "../context/ServicesContext.js";
import { useSession } from "../context/SessionContext.js";
import { syncChanged, syncEnded } from "../context/store/syncSlice.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { readFact } from "../database/facts.js";
import { countUnsent } from "../database/outbox.js";
import { removeOldPhotos } from "../sync/tidyFiles.js";
import { oneAtATime } from "../utils/oneAtATime.js";

/** Keeps the screens' queries and the Redux mirror in step with what sync does. */
function useSyncEvents() {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();

  useEffect(() => {
    async function mirror(db) {
      dispatch(
        syncChanged({
          unsent: await countUnsent(db),
          lastSyncAt: await readFact(db, "lastSyncAt"),
        }),
      );
    }
    const changed = oneAtATime(() =>
      Promise.all([
        workspace.db.read(mirror),
        queryClient.invalidateQueries({ queryKey: [LOCAL] }),
      ]),
    );

    const serverChanged = oneAtATime(async () => {
      const remote = { queryKey: [REMOTE] };
      // A read that is under way may predate the news. It is left to finish, and then made again.
      if (queryClient.isFetching(remote))
        await queryClient.invalidateQueries(remote, { cancelRefetch: false });
      await queryClient.invalidateQueries(remote);
    });

    const unsubscribe = workspace.subscribe({
      changed,
      serverChanged,
      status: (status) => dispatch(syncChanged(status)),
      progress: (upload) => dispatch(syncChanged({ upload })),
    });
    changed();

    return () => {
      unsubscribe();
      dispatch(syncEnded());
      // Nothing that was read for this account is left for the next one.
      queryClient.clear();
    };
  }, [workspace, queryClient, dispatch]);
}

/** Runs sync for as long as the account is open: from sign-in, and through each foreground and reconnect. */
export function useSyncLifecycle() {
  const workspace = useWorkspace();
  const { network, scheduleBackgroundSync } = useServices();
  const { refreshToken } = useSession().session;
  useSyncEvents();

  useEffect(() => {
    const { sync } = workspace;
    let isInFront = true;
    const appState = AppState.addEventListener("change", (state) => {
      isInFront = state !== "background";
      if (state === "active") sync.resume();
      if (state === "background") sync.suspend();
    });
    const stopWatchingNetwork = network.onChange(() => isInFront && sync.resume());
    sync.resume();

    return () => {
      appState.remove();
      stopWatchingNetwork();
      sync.stopFollowing();
    };
  }, [workspace, network, refreshToken]);

  useEffect(() => {
    scheduleBackgroundSync();
    removeOldPhotos(workspace);
  }, [workspace, scheduleBackgroundSync]);
}
