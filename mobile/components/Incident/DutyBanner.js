import { dutyStanding, FOLLOW_UP_TYPES } from "@handrail/core/followUps.js";
import { personName } from "@handrail/core/people.js";
import { useNow } from "../../hooks/useTime.js";
import { formatMoment, formatTimeLeft, joinParts } from "../../utils/format.js";
import AppText from "../ui/AppText.js";
import Banner from "../ui/Banner.js";
import Button from "../ui/Button.js";
import Inline from "../ui/Inline.js";
import Stack from "../ui/Stack.js";

/** A reporting duty. `onAnswer(type)` is given only for someone who may answer it. */
export default function DutyBanner({ duty, person, onAnswer }) {
  const now = useNow();
  const message = {
    title: dutyStanding(duty),
    text: joinParts(person && personName(person), duty.reason, duty.citation),
  };
  if (duty.answer) return <Banner {...message} tone="neutral" icon="checkmark-circle" />;

  return (
    <Banner {...message} tone="fail" icon="alarm">
      <Stack gap="xs">
        <AppText variant="title" tone="fail">
          {formatTimeLeft(duty.dueAt, now)}
        </AppText>
        <AppText variant="label">Deadline: {formatMoment(duty.dueAt)}</AppText>
        <AppText selectable>{duty.advice}</AppText>
        <AppText variant="caption">
          A manager decides. Handrail does not tell the regulator.
        </AppText>
      </Stack>
      {onAnswer && (
        <Inline wrap>
          {["regulator_told", "not_reportable"].map((type) => (
            <Button
              key={type}
              grow
              label={FOLLOW_UP_TYPES[type].label}
              kind="outline"
              tone="fail"
              onPress={() => onAnswer(type)}
            />
          ))}
        </Inline>
      )}
    </Banner>
  );
}
