import { usePeople } from "../../hooks/useDirectoryData.js";
import { formatDate } from "../../utils/format.js";
import PhotoGrid from "../Photo/PhotoGrid.js";
import Card from "../ui/Card.js";
import Section from "../ui/Section.js";
import TimelineEntry from "../ui/TimelineEntry.js";
import { STATUS_LOOKS } from "./ActionBadges.js";

const MOVE_TITLES = {
  open: "Reopened",
  in_progress: "Started",
  done: "Marked done",
  verified: "Verified and closed",
};

function lookOf(event, nameOf) {
  if (event.type === "moved")
    return { title: MOVE_TITLES[event.toStatus], ...STATUS_LOOKS[event.toStatus] };
  if (event.type === "overtaken")
    return { title: "Added after the action had moved on", icon: "chatbox-outline" };
  const verb = event.type === "raised" ? "Raised for" : "Now with";
  return {
    title: `${verb} ${nameOf(event.assigneeId)}, due ${formatDate(event.dueDate)}`,
    icon: "flag-outline",
    tone: "primary",
  };
}

export default function ActionHistory({ action }) {
  const people = usePeople();
  const nameOf = (id) => people.get(id)?.name ?? "a colleague";

  return (
    <Section title="History">
      <Card>
        {action.history.map((event) => (
          <TimelineEntry
            key={event.id}
            {...lookOf(event, nameOf)}
            text={event.comment}
            by={nameOf(event.userId)}
            at={event.at}
            isLast={event === action.history.at(-1)}
            isUnsent={event.isUnsent}
          >
            <PhotoGrid photos={event.photos} />
          </TimelineEntry>
        ))}
      </Card>
    </Section>
  );
}
