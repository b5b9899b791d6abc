import { useNavigation } from "@react-navigation/native";
import { describeHistoryEntry } from "../../utils/history.js";
import Button from "../ui/Button.js";
import Card from "../ui/Card.js";
import Section from "../ui/Section.js";
import TimelineEntry from "../ui/TimelineEntry.js";

const LOOKS = {
  submitted: { icon: "paper-plane-outline", tone: "primary" },
  returned: { icon: "arrow-undo", tone: "waiting" },
  signed_off: { icon: "checkmark-done", tone: "pass" },
  acknowledged: { icon: "eye-outline", tone: "primary" },
  closed: { icon: "lock-closed-outline", tone: "pass" },
  reopened: { icon: "lock-open-outline", tone: "fail" },
};

export default function HistorySection({ form }) {
  const navigation = useNavigation();
  if (form.history.length === 0) return null;

  return (
    <Section title="History">
      <Card>
        {form.history.map((entry) => (
          <TimelineEntry
            key={entry.id}
            {...LOOKS[entry.type]}
            title={describeHistoryEntry(entry)}
            text={entry.comment}
            by={entry.userName}
            at={entry.at}
            isLast={entry === form.history.at(-1)}
          >
            {entry.type === "submitted" && entry.revision < form.revision && (
              <Button
                label="Read this submission"
                kind="outline"
                onPress={() =>
                  navigation.push("FormDetail", { id: form.id, revision: entry.revision })
                }
              />
            )}
          </TimelineEntry>
        ))}
      </Card>
    </Section>
  );
}
