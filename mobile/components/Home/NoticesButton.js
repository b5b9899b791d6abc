import { useNavigation } from "@react-navigation/native";
import { useUnreadNoticeIds } from "../../hooks/useNotices.js";
import Button from "../ui/Button.js";
import IconButton from "../ui/IconButton.js";

export default function NoticesButton() {
  const navigation = useNavigation();
  const unread = useUnreadNoticeIds().length;
  const open = () => navigation.navigate("Notices");

  if (unread === 0)
    return <IconButton icon="notifications-outline" label="Notices" onPress={open} />;
  return (
    <Button
      kind="plain"
      tone="fail"
      icon="notifications"
      label={`${unread} new`}
      aria-label={`Notices, ${unread} new`}
      onPress={open}
    />
  );
}
