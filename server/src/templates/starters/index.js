import { templateSchema } from "@handrail/core/templates.js";
import { fireSafetyAudit } from "./fireSafetyAudit.js";
import { forkliftCheck } from "./forkliftCheck.js";
import { hazardReport, incidentReport, nearMissReport } from "./reports.js";
import { siteInspection } from "./siteInspection.js";

/** What every new organisation starts with. */
export const STARTER_TEMPLATES = [
  siteInspection,
  forkliftCheck,
  fireSafetyAudit,
  hazardReport,
  incidentReport,
  nearMissReport,
].map((template) => templateSchema.parse(template));
