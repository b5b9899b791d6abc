import { useSiteTotals } from "../../hooks/useDashboard.js";
import { useSyncStatus } from "../../hooks/useSync.js";
import { formatRate, formatTime } from "../../utils/format.js";
import AppText from "../ui/AppText.js";
import Section from "../ui/Section.js";
import Figure from "./Figure.js";
import FigureRow from "./FigureRow.js";

/** The view that head office shares with the field: one site's totals, with no names. */
export default function SiteTotals({ site }) {
  const totals = useSiteTotals(site.id).data;
  const { isReachable } = useSyncStatus();
  if (!totals) return null;

  return (
    <Section title={`${site.name}, last ${totals.days} days`}>
      <FigureRow>
        <Figure label="Inspections" value={totals.inspections} />
        <Figure label="Pass rate" value={formatRate(totals.passRate)} />
        <Figure label="Incidents" value={totals.incidents} />
        <Figure label="Near misses" value={totals.nearMisses} />
      </FigureRow>
      {!isReachable && (
        <AppText variant="caption">Last updated {formatTime(totals.generatedAt)}</AppText>
      )}
    </Section>
  );
}
