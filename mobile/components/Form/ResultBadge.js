import { formatPercent, resultLabel } from "@handrail/core/scoring.js";
import Badge from "../ui/Badge.js";

/** Pass or Fail, with the score where the form has one. */
export default function ResultBadge({ form }) {
  if (form.passed === null) return null;
  const label =
    form.score === undefined
      ? resultLabel(form)
      : `${resultLabel(form)} ${formatPercent(form.score)}`;
  return form.passed ? (
    <Badge label={label} icon="checkmark-circle" tone="pass" />
  ) : (
    <Badge label={label} icon="close-circle" tone="fail" />
  );
}
