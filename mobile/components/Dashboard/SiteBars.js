import { formatPercent } from "@handrail/core/scoring.js";
import { countOf } from "@handrail/core/text.js";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { space, touch } from "../../styles/theme.js";
import { formatDate, joinParts } from "../../utils/format.js";
import AppText from "../ui/AppText.js";
import Button from "../ui/Button.js";
import Card from "../ui/Card.js";
import Inline from "../ui/Inline.js";
import ProgressBar from "../ui/ProgressBar.js";
import Section from "../ui/Section.js";
import Touchable from "../ui/Touchable.js";

const SITES_AT_A_TIME = 10;

function tallyOf({ inspections, passed, failed }) {
  if (inspections === 0) return "No inspections in this period";
  if (passed + failed === 0) return `${countOf(inspections, "inspection")}, not scored`;
  return `${passed} of ${passed + failed} passed`;
}

function SiteBar({ site, onPress }) {
  const hasRate = site.passRate !== null;
  const last = site.lastInspectionAt
    ? `Last on ${formatDate(site.lastInspectionAt)}`
    : "Never inspected";
  return (
    <Touchable onPress={onPress} style={styles.site}>
      <Inline>
        <AppText variant="label" style={styles.name}>
          {site.name}
        </AppText>
        {hasRate && <AppText variant="label">{formatPercent(site.passRate)}</AppText>}
      </Inline>
      {hasRate && <ProgressBar label="Pass rate" fraction={site.passRate / 100} />}
      <AppText variant="caption">{joinParts(tallyOf(site), last)}</AppText>
    </Touchable>
  );
}

export default function SiteBars({ sites, openRecords }) {
  const [shown, setShown] = useState(SITES_AT_A_TIME);
  const open = ({ siteId, passRate }) =>
    openRecords({ siteId, kind: "inspection", result: passRate === null ? null : "scored" });

  return (
    <Section title="Pass rate by site, worst first">
      <Card>
        {sites.slice(0, shown).map((site) => (
          <SiteBar key={site.siteId} site={site} onPress={() => open(site)} />
        ))}
        {sites.length > shown && (
          <Button
            label={`Show more (${sites.length - shown} left)`}
            kind="outline"
            onPress={() => setShown(shown * 2)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  site: { minHeight: touch.least, gap: space.xs },
  name: { flex: 1 },
});
