import { describeFollowUp, FOLLOW_UP_TYPES, mayAddFollowUp } from "@handrail/core/followUps.js";
import { useState } from "react";
import { useDirectory } from "../../context/DirectoryContext.js";
import { formatTime } from "../../utils/format.js";
import OptionSheet from "../Modal/OptionSheet.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Card from "../ui/Card.js";
import Section from "../ui/Section.js";
import TimelineEntry from "../ui/TimelineEntry.js";

const ICONS = {
  note: "create-outline",
  person: "person-outline",
  outcome: "medkit-outline",
  severity: "pulse",
  dangerous_occurrence: "flame-outline",
  cause: "search",
  regulator_told: "call-outline",
  not_reportable: "remove-circle-outline",
};

// A duty's answers are not offered here, but on the duty that they answer.
const OFFERED = ["note", "person", "outcome", "severity", "dangerous_occurrence", "cause"];

export default function FollowUpSection({ form, people, onFollowUp }) {
  const { me } = useDirectory();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = OFFERED.filter((type) => mayAddFollowUp(me, form, type))
    .filter((type) => type !== "outcome" || people.length > 0)
    .map((type) => ({ value: type, label: FOLLOW_UP_TYPES[type].label, icon: ICONS[type] }));

  return (
    <Section title="Follow-up">
      <Card>
        {form.followUps.length === 0 && (
          <AppText tone="neutral">
            The first report stays as it was sent. Add what you learn later here.
          </AppText>
        )}
        {form.followUps.map((entry) => (
          <TimelineEntry
            key={entry.id}
            icon={ICONS[entry.type]}
            tone="primary"
            title={FOLLOW_UP_TYPES[entry.type].label}
            text={describeFollowUp(entry, { people, formatTime })}
            by={entry.userName}
            at={entry.at}
            isLast={entry === form.followUps.at(-1)}
            isUnsent={entry.isUnsent}
          />
        ))}
        <Button
          label="Add follow-up"
          icon="add"
          kind="outline"
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      {isChoosing && (
        <OptionSheet
          title="What have you learnt?"
          options={options}
          onChoose={(type) => onFollowUp({ type })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Section>
  );
}
