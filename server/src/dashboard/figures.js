import { percentage } from "@handrail/core/numbers.js";

/** Adds up tallies by kind and result. An inspection that was not scored is in no pass rate. */
export function toFigures(tallies) {
  const total = (rows) => rows.reduce((sum, row) => sum + row.count, 0);
  const ofKind = (kind) => tallies.filter((row) => row.kind === kind);
  const withResult = (kind, passed) => ofKind(kind).filter((row) => row.passed === passed);

  const passed = total(withResult("inspection", true));
  const failed = total(withResult("inspection", false));
  return {
    inspections: total(ofKind("inspection")),
    passed,
    failed,
    passRate: percentage(passed, passed + failed),
    audits: total(ofKind("audit")),
    failedAudits: total(withResult("audit", false)),
    incidents: total(ofKind("incident")),
    nearMisses: total(ofKind("near_miss")),
    hazards: total(ofKind("hazard")),
  };
}

/** Worst pass rate first. Sites without one come last. */
export function rankSites(sites) {
  const rank = (site) => site.passRate ?? 101;
  return sites
    .map((site) => ({ ...site, passRate: percentage(site.passed, site.passed + site.failed) }))
    .sort((first, second) => rank(first) - rank(second) || first.name.localeCompare(second.name));
}
