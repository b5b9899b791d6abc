import { useNavigation } from "@react-navigation/native";
import { KIND_ICONS } from "../../constants/icons.js";
import { useSite } from "../../hooks/useDirectoryData.js";
import { formatMoment, joinParts } from "../../utils/format.js";
import { isOwnDraft } from "../../utils/history.js";
import Badge from "../ui/Badge.js";
import Inline from "../ui/Inline.js";
import Row from "../ui/Row.js";
import ResultBadge from "./ResultBadge.js";
import SeverityBadge from "./SeverityBadge.js";
import StatusBadge from "./StatusBadge.js";

/** A form in a list, whether it came from the phone or the server. `at` is the time to show. */
export default function FormRow({ form, at, children, ...props }) {
  const navigation = useNavigation();
  const site = useSite(form.siteId);
  const severity = form.currentSeverity ?? form.severity;
  const isBad = !isOwnDraft(form) && (form.passed === false || severity === "high");

  return (
    <Row
      icon={KIND_ICONS[form.kind]}
      tone={isBad ? "fail" : "primary"}
      title={form.templateName}
      subtitle={joinParts(site?.name, form.authorName, formatMoment(at))}
      onPress={() => navigation.push("FormDetail", { id: form.id })}
      {...props}
    >
      <Inline gap="xs" wrap>
        {form.urgentSince && <Badge label="Urgent" icon="alert-circle" tone="fail" />}
        {!isOwnDraft(form) && <ResultBadge form={form} />}
        <SeverityBadge severity={severity} />
        <StatusBadge form={form} />
        {form.confidential && <Badge label="Managers only" icon="lock-closed" />}
        {form.dutyDueAt && (
          <Badge
            label={`Report by ${formatMoment(form.dutyDueAt)}`}
            icon="alarm-outline"
            tone="fail"
          />
        )}
      </Inline>
      {children}
    </Row>
  );
}
