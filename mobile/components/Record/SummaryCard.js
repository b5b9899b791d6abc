import { isReport, KINDS } from "@handrail/core/forms.js";
import { photosOf } from "@handrail/core/photos.js";
import { formatPercent, resultLabel } from "@handrail/core/scoring.js";
import { formatCoordinates, formatMoment, joinParts } from "../../utils/format.js";
import { isOwnDraft } from "../../utils/history.js";
import ResultBadge from "../Form/ResultBadge.js";
import SeverityBadge from "../Form/SeverityBadge.js";
import StatusBadge from "../Form/StatusBadge.js";
import PhotoGrid from "../Photo/PhotoGrid.js";
import AppText from "../ui/AppText.js";
import Badge from "../ui/Badge.js";
import Card from "../ui/Card.js";
import Fact from "../ui/Fact.js";
import Inline from "../ui/Inline.js";
import Stack from "../ui/Stack.js";

function Score({ form, template, hasCriticalFail }) {
  if (form.score === null) return <AppText variant="heading">{resultLabel(form)}</AppText>;
  return (
    <Stack gap="xs">
      <Inline gap="md" wrap>
        <AppText variant="display" tone={form.passed ? "pass" : "fail"}>
          {formatPercent(form.score)}
        </AppText>
        <ResultBadge form={{ passed: form.passed }} />
      </Inline>
      <AppText variant="caption">
        {hasCriticalFail
          ? "A critical question failed, which fails the form whatever its score."
          : `The pass mark is ${template.passMark}%.`}
      </AppText>
    </Stack>
  );
}

export default function SummaryCard({ record: { form, template, assessment }, hasCriticalFail }) {
  const isOpenCase = assessment.needsClosing && assessment.isOpen && Boolean(form.receivedAt);
  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="title" role="heading">
          {template.name}
        </AppText>
        <AppText variant="caption">
          {joinParts(
            form.siteName,
            form.authorName,
            formatMoment(form.submittedAt ?? form.updatedAt),
          )}
        </AppText>
      </Stack>
      <Inline gap="xs" wrap>
        <StatusBadge form={form} />
        <SeverityBadge severity={assessment.severity} />
        {isOpenCase && <Badge label="Case open" icon="folder-open-outline" tone="waiting" />}
        {form.closedAt && !isOpenCase && <Badge label="Case closed" icon="lock-closed-outline" />}
        {form.confidential && <Badge label="Managers only" icon="lock-closed" />}
      </Inline>
      {template.scored && !isOwnDraft(form) && (
        <Score form={form} template={template} hasCriticalFail={hasCriticalFail} />
      )}
      <Fact
        label={`Time of the ${KINDS[form.kind].toLowerCase()}`}
        value={form.occurredAt && formatMoment(form.occurredAt)}
      />
      <Fact label={isReport(form) ? "What happened" : "Notes"} value={form.notes.trim()} />
      <Fact
        label="Location"
        value={
          joinParts(form.locationText.trim(), formatCoordinates(form)) || "Location not captured"
        }
      />
      <PhotoGrid photos={photosOf(form.photos, form.id)} />
    </Card>
  );
}
