import AppText from "../../components/ui/AppText.js";
import Badge from "../../components/ui/Badge.js";
import Banner from "../../components/ui/Banner.js";
import Button from "../../components/ui/Button.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Inline from "../../components/ui/Inline.js";
import ListScreen from "../../components/ui/ListScreen.js";
import Row from "../../components/ui/Row.js";
import { useServices } from "../../context/ServicesContext.js";
import {
  useMarkRead,
  useNotices,
  useNotificationPermission,
  useOpenNotice,
  useUnreadNoticeIds,
} from "../../hooks/useNotices.js";
import { formatMoment } from "../../utils/format.js";

function NoticeRow({ notice }) {
  const open = useOpenNotice();
  return (
    <Row
      icon={notice.urgent ? "alert-circle" : "notifications-outline"}
      tone={notice.urgent ? "fail" : "primary"}
      title={notice.title}
      subtitle={notice.body}
      onPress={() => open(notice)}
    >
      <Inline>
        {!notice.read && <Badge label="New" icon="ellipse" tone="primary" />}
        <AppText variant="caption">{formatMoment(notice.createdAt)}</AppText>
      </Inline>
    </Row>
  );
}

export default function NoticesScreen() {
  const { openSettings } = useServices();
  const notices = useNotices();
  const unreadIds = useUnreadNoticeIds();
  const markRead = useMarkRead();
  const isRefused = useNotificationPermission({ isWanted: true }) === false;

  return (
    <ListScreen
      query={notices}
      renderItem={(notice) => <NoticeRow notice={notice} />}
      header={
        isRefused && (
          <Banner
            tone="waiting"
            icon="notifications-off-outline"
            title="Notifications are off"
            text="Notices still come here and by e-mail. Tap to open Settings."
            onPress={openSettings}
          />
        )
      }
      empty={
        <EmptyState
          icon="notifications-outline"
          title="No notices yet"
          text="You are told here when a form is signed off or returned, and when you are given an action."
        />
      }
      footer={
        unreadIds.length > 0 && (
          <Button label="Mark all as read" kind="outline" onPress={() => markRead.run(unreadIds)} />
        )
      }
    />
  );
}
