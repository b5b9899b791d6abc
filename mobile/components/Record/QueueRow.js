import { useNavigation } from "@react-navigation/native";
import { useSignOffQueue } from "../../hooks/useRecords.js";
import { formatTime } from "../../utils/format.js";
import Row from "../ui/Row.js";

function summaryOf({ data: forms, hasNextPage }) {
  if (!forms) return null;
  if (forms.length === 0) return "Nothing is waiting";
  return `${forms.length}${hasNextPage ? "+" : ""} waiting, since ${formatTime(forms[0].lastReceivedAt)}`;
}

export default function QueueRow() {
  const navigation = useNavigation();
  const queue = useSignOffQueue({});
  return (
    <Row
      icon="checkmark-done"
      title="Sign-off queue"
      subtitle={summaryOf(queue)}
      onPress={() => navigation.navigate("SignOffQueue")}
    />
  );
}
