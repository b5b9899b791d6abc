import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { listNotices, listUnreadNoticeIds } from "../database/notices.js";
import { readNotices } from "../sync/queueWork.js";
import { useLocalQuery } from "./useQueries.js";
import { useTask } from "./useTask.js";

const SCREEN_OF = { form: "FormDetail", action: "ActionDetail" };

export const useNotices = () => useLocalQuery(["notices"], listNotices);

export const useUnreadNoticeIds = () =>
  useLocalQuery(["unreadNotices"], listUnreadNoticeIds).data ?? [];

export function useMarkRead() {
  const workspace = useWorkspace();
  return useTask("Could not mark it as read", (ids) => readNotices(workspace, ids));
}

export function useOpenNotice() {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  return (notice) => {
    navigation.push(SCREEN_OF[notice.entity], { id: notice.entityId });
    if (!notice.read) markRead.run([notice.id]);
  };
}

/** Asks for permission to notify, once `isWanted`. Gives false if the user has refused it. */
export function useNotificationPermission({ isWanted }) {
  const { push } = useServices();
  return useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => push.register(),
    enabled: isWanted,
  }).data;
}
