import { DirectoryContext } from "../context/DirectoryContext.js";
import { WorkspaceContext } from "../context/WorkspaceContext.js";
import { useOpenedWorkspace } from "../hooks/useAccount.js";
import { useDirectoryQuery } from "../hooks/useDirectoryData.js";
import { useSyncLifecycle } from "../hooks/useSyncLifecycle.js";
import FirstSyncScreen from "../screens/account/FirstSyncScreen.js";
import StartingScreen from "../screens/account/StartingScreen.js";
import MainStack from "./MainStack.js";

function SyncedApp() {
  useSyncLifecycle();
  const directory = useDirectoryQuery();
  if (directory.data === undefined) return <StartingScreen query={directory} />;
  if (directory.data === null) return <FirstSyncScreen />;
  return (
    <DirectoryContext value={directory.data}>
      <MainStack />
    </DirectoryContext>
  );
}

/** The app for a member of an organisation, once their database is open and holds a first sync. */
export default function MemberApp() {
  const workspace = useOpenedWorkspace();
  if (!workspace.data) return <StartingScreen query={workspace} />;
  return (
    <WorkspaceContext value={workspace.data}>
      <SyncedApp />
    </WorkspaceContext>
  );
}
