import { ACTION_STATUSES, isOutstanding, isOverdue } from "@handrail/core/actions.js";
import { mayOverseeAction } from "@handrail/core/permissions.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { usePeople } from "../../hooks/useDirectoryData.js";
import { useToday } from "../../hooks/useTime.js";
import Badge from "../ui/Badge.js";
import Inline from "../ui/Inline.js";

export const STATUS_LOOKS = {
  open: { icon: "ellipse-outline", tone: "neutral" },
  in_progress: { icon: "construct-outline", tone: "primary" },
  done: { icon: "checkmark", tone: "pass" },
  verified: { icon: "checkmark-done", tone: "pass" },
};

export default function ActionBadges({ action }) {
  const { me } = useDirectory();
  const today = useToday();
  const assignee = usePeople().get(action.assigneeId);
  const needsNewAssignee =
    assignee?.active === false && isOutstanding(action) && mayOverseeAction(me, action);

  return (
    <Inline gap="xs" wrap>
      <Badge label={ACTION_STATUSES[action.status]} {...STATUS_LOOKS[action.status]} />
      {isOverdue(action, today) && <Badge label="Overdue" icon="alarm" tone="fail" />}
      {action.priority === "high" && <Badge label="High priority" icon="arrow-up" tone="waiting" />}
      {needsNewAssignee && (
        <Badge label="Assignee inactive" icon="person-remove-outline" tone="fail" />
      )}
      {action.confidential && <Badge label="Confidential" icon="lock-closed" />}
      {action.isUnsent && <Badge label="Not sent yet" icon="time-outline" tone="waiting" />}
    </Inline>
  );
}
