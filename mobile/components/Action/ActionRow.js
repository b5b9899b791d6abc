import { useNavigation } from "@react-navigation/native";
import { usePeople, useSite } from "../../hooks/useDirectoryData.js";
import { formatDate, joinParts } from "../../utils/format.js";
import Row from "../ui/Row.js";
import ActionBadges from "./ActionBadges.js";

export default function ActionRow({ action }) {
  const navigation = useNavigation();
  const assignee = usePeople().get(action.assigneeId);
  const site = useSite(action.siteId);

  return (
    <Row
      icon="flag-outline"
      title={action.title}
      subtitle={joinParts(`Due ${formatDate(action.dueDate)}`, assignee?.name, site?.name)}
      onPress={() => navigation.push("ActionDetail", { id: action.id })}
    >
      <ActionBadges action={action} />
    </Row>
  );
}
