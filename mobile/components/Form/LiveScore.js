import { formatPercent, scoreForm } from "@handrail/core/scoring.js";
import AppText from "../ui/AppText.js";
import Badge from "../ui/Badge.js";
import Inline from "../ui/Inline.js";
import ResultBadge from "./ResultBadge.js";

/** No form is called a Pass while it has gaps, but a critical fail shows at once. */
export default function LiveScore({ template, answers, hasGaps }) {
  const result = scoreForm(template, answers);
  if (result.score === null) {
    return (
      <AppText variant="caption">
        {hasGaps ? `Pass mark ${template.passMark}%` : "Not scored"}
      </AppText>
    );
  }
  return (
    <Inline wrap>
      <AppText variant="label">
        {formatPercent(result.score)}
        {hasGaps && " so far"}
      </AppText>
      {result.criticalFail && <Badge label="Critical fail" icon="close-circle" tone="fail" />}
      {!result.criticalFail && !hasGaps && <ResultBadge form={{ passed: result.passed }} />}
    </Inline>
  );
}
