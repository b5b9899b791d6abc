import { useSyncStatus } from "../../hooks/useSync.js";
import Banner from "../ui/Banner.js";

/** Says what being offline means for this screen. It shows only while the server is out of reach. */
export default function OfflineNote({ text = "Changes here need a connection." }) {
  const { isReachable } = useSyncStatus();
  if (isReachable) return null;
  return <Banner tone="waiting" icon="cloud-offline-outline" title="You are offline" text={text} />;
}
