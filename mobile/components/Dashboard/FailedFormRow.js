import { countOf } from "@handrail/core/text.js";
import { StyleSheet } from "react-native";
import FormRow from "../Form/FormRow.js";
import AppText from "../ui/AppText.js";

const QUESTIONS_SHOWN = 3;

function actionsText({ raised, outstanding }) {
  if (raised === 0) return "No action raised";
  return `${countOf(raised, "action")} raised, ${outstanding} still to do`;
}

/** A failed inspection or audit, with why it failed. */
export default function FailedFormRow({ form }) {
  const unshown = form.failedQuestions.length - QUESTIONS_SHOWN;
  return (
    <FormRow form={form} at={form.lastReceivedAt} icon={null}>
      {form.failedQuestions.slice(0, QUESTIONS_SHOWN).map(({ id, text, critical }) => (
        <AppText key={id} numberOfLines={2} style={styles.question}>
          <AppText variant="label" tone="fail" style={styles.question}>
            {critical ? "Critical: " : "• "}
          </AppText>
          {text}
        </AppText>
      ))}
      <AppText variant="caption">
        {unshown > 0 && `${unshown} more failed · `}
        {actionsText(form.actions)}
      </AppText>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  question: { fontSize: 15 },
});
