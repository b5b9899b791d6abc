import { SEVERITIES } from "@handrail/core/forms.js";

export const SEVERITY_OPTIONS = [
  { value: "low", label: SEVERITIES.low, description: "First aid at most" },
  {
    value: "medium",
    label: SEVERITIES.medium,
    description: "Medical care or lost time",
    tone: "waiting",
  },
  {
    value: "high",
    label: SEVERITIES.high,
    description: "Hospital admission, life-changing harm or death",
    tone: "fail",
  },
];
