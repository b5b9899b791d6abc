import { FORM_STATUSES } from "@handrail/core/forms.js";
import Badge from "../ui/Badge.js";

const LOOKS = {
  draft: { icon: "create-outline", tone: "neutral" },
  queued: { icon: "time-outline", tone: "waiting" },
  submitted: { icon: "cloud-done-outline", tone: "primary" },
  returned: { icon: "arrow-undo", tone: "waiting" },
  signed_off: { icon: "checkmark-done", tone: "neutral" },
};

export default function StatusBadge({ form }) {
  if (form.syncState === "conflict")
    return <Badge label="Conflict" icon="git-compare-outline" tone="fail" />;
  return <Badge label={FORM_STATUSES[form.status]} {...LOOKS[form.status]} />;
}
