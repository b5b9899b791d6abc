import { SEVERITY_OPTIONS } from "../../constants/severity.js";
import Badge from "../ui/Badge.js";

export default function SeverityBadge({ severity }) {
  const option = SEVERITY_OPTIONS.find((each) => each.value === severity);
  if (!option) return null;
  return <Badge label={`${option.label} severity`} icon="pulse" tone={option.tone} />;
}
