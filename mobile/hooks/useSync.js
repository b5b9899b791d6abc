import { useSelector } from "react-redux";
import { useSession } from "../context/SessionContext.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { listShownItems, retryItem } from "../database/outbox.js";
import { listUnsentUploads, retryUpload } from "../database/uploads.js";
import {
  deleteItem,
  discardMine,
  goOnWithoutPhoto,
  keepMineAsDraft,
  takeBack,
} from "../sync/remedies.js";
import { useCatchUp, useLocalQuery } from "./useQueries.js";

export function useSyncStatus() {
  const status = useSelector((state) => state.sync);
  return { ...status, isExpired: Boolean(useSession().session?.isExpired) };
}

export const useSendNow = () => useWorkspace().sync.resume;

/** For pull to refresh. It does not wait for the sending, which can take long with photos. */
export function useRefresh() {
  const sendNow = useSendNow();
  const catchUp = useCatchUp();
  return () => {
    sendNow();
    return catchUp();
  };
}

export const useOutbox = () =>
  useLocalQuery(["outbox"], async (db) => ({
    items: await listShownItems(db),
    uploads: await listUnsentUploads(db),
  }));

export function useRemedies() {
  const workspace = useWorkspace();
  return {
    retry: (item) => workspace.commit((tx) => retryItem(tx, item.id)),
    takeBack: (item) => takeBack(workspace, item),
    remove: (item) => deleteItem(workspace, item),
    keepMine: (item) => keepMineAsDraft(workspace, item),
    discardMine: (item) => discardMine(workspace, item),
    retryPhoto: (upload) => workspace.commit((tx) => retryUpload(tx, upload.id)),
    goOnWithout: (upload) => goOnWithoutPhoto(workspace, upload),
  };
}
