import OutboxItemRow from "../../components/Outbox/OutboxItemRow.js";
import SyncBanner from "../../components/Outbox/SyncBanner.js";
import UploadRow from "../../components/Outbox/UploadRow.js";
import AppText from "../../components/ui/AppText.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import ListScreen from "../../components/ui/ListScreen.js";
import { useOutbox, useRefresh, useSyncStatus } from "../../hooks/useSync.js";
import { useTask } from "../../hooks/useTask.js";
import { formatMoment } from "../../utils/format.js";

export default function OutboxScreen() {
  const outbox = useOutbox();
  const { lastSyncAt } = useSyncStatus();
  const sendNow = useTask("Could not send", useRefresh());
  const { items = [], uploads = [] } = outbox.data ?? {};

  function renderRow(row, index) {
    if (index >= items.length) return <UploadRow upload={row} />;
    const isBlocked = items.findIndex((item) => item.entityId === row.entityId) < index;
    return <OutboxItemRow item={row} isBlocked={isBlocked} />;
  }

  return (
    <ListScreen
      query={outbox}
      items={[...items, ...uploads]}
      renderItem={renderRow}
      header={
        <>
          <SyncBanner isPlain />
          {lastSyncAt && <AppText variant="caption">Last sync: {formatMoment(lastSyncAt)}</AppText>}
        </>
      }
      empty={
        <EmptyState
          icon="file-tray-outline"
          title="Nothing is waiting"
          text="Work that you submit without signal waits here, and goes by itself."
        />
      }
      footer={
        <Button
          label="Send now"
          icon="cloud-upload"
          isBusy={sendNow.isRunning}
          onPress={sendNow.run}
        />
      }
    />
  );
}
