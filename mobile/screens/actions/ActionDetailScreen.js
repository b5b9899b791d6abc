import ActionHistory from "../../components/Action/ActionHistory.js";
import ActionSummary from "../../components/Action/ActionSummary.js";
import MoveButtons, { movesFor } from "../../components/Action/MoveButtons.js";
import SyncBanner from "../../components/Outbox/SyncBanner.js";
import Loaded from "../../components/ui/Loaded.js";
import Screen from "../../components/ui/Screen.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useAction } from "../../hooks/useActions.js";
import { useRefresh } from "../../hooks/useSync.js";

export default function ActionDetailScreen({ route }) {
  const { me } = useDirectory();
  const query = useAction(route.params.id);
  const refresh = useRefresh();
  const moves = query.data ? movesFor(me, query.data) : [];

  return (
    <Screen
      onRefresh={refresh}
      footer={moves.length > 0 && <MoveButtons action={query.data} moves={moves} />}
    >
      <SyncBanner isQuiet />
      <Loaded query={query}>
        {(action) => (
          <>
            <ActionSummary action={action} />
            <ActionHistory action={action} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
