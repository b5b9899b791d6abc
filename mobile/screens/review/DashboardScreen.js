import Arrivals from "../../components/Dashboard/Arrivals.js";
import Deadlines from "../../components/Dashboard/Deadlines.js";
import Headline from "../../components/Dashboard/Headline.js";
import OpenWork from "../../components/Dashboard/OpenWork.js";
import SiteBars from "../../components/Dashboard/SiteBars.js";
import Trends from "../../components/Dashboard/Trends.js";
import UrgentBanner from "../../components/Incident/UrgentBanner.js";
import FilterChip from "../../components/Input/FilterChip.js";
import SiteFilter from "../../components/Input/SiteFilter.js";
import AppText from "../../components/ui/AppText.js";
import Badge from "../../components/ui/Badge.js";
import Banner from "../../components/ui/Banner.js";
import HeaderButtons from "../../components/ui/HeaderButtons.js";
import Inline from "../../components/ui/Inline.js";
import Loaded from "../../components/ui/Loaded.js";
import Screen from "../../components/ui/Screen.js";
import { useDashboard } from "../../hooks/useDashboard.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useRefresh, useSyncStatus } from "../../hooks/useSync.js";
import { formatDate, formatTime } from "../../utils/format.js";

const PERIODS = [7, 30, 90].map((days) => ({ value: days, label: `Last ${days} days` }));

export default function DashboardScreen({ navigation }) {
  const [days, setDays] = useSetting("dashboardDays", 30);
  const [siteId, setSiteId] = useSetting("dashboardSite", null);
  const query = useDashboard({ days, siteId });
  const { isReachable, isExpired } = useSyncStatus();
  const refresh = useRefresh();
  const isStale = !isReachable || isExpired || Boolean(query.error);

  function renderFigures(dashboard) {
    const { from, to, deadlines } = dashboard;
    const openRecords = (filters) =>
      navigation.navigate("Records", { from, to, siteId, ...filters });
    return (
      <>
        {isStale && (
          <Banner
            tone="waiting"
            icon="cloud-offline-outline"
            title={`Not live. Last updated ${formatTime(dashboard.generatedAt)}`}
          />
        )}
        <UrgentBanner forms={dashboard.urgent} />
        <Deadlines reports={deadlines.slice(0, 1)} />
        <Headline
          figures={dashboard.figures}
          previous={dashboard.previous}
          openRecords={openRecords}
        />
        <Arrivals dashboard={dashboard} openRecords={openRecords} />
        <OpenWork dashboard={dashboard} siteId={siteId}>
          <Deadlines reports={deadlines.slice(1)} />
        </OpenWork>
        <SiteBars sites={dashboard.sites} openRecords={openRecords} />
        <Trends dashboard={dashboard} openRecords={openRecords} />
        <AppText variant="caption">{`${formatDate(from)} to ${formatDate(to)}. The arrows show the change on the ${days} days before.`}</AppText>
      </>
    );
  }

  return (
    <Screen onRefresh={refresh}>
      <HeaderButtons>
        {query.isFresh && !isStale && <Badge label="Live" icon="radio-outline" tone="pass" />}
      </HeaderButtons>
      <Inline>
        <FilterChip title="Period" options={PERIODS} value={days} onChange={setDays} />
        <SiteFilter value={siteId} onChange={setSiteId} />
      </Inline>
      <Loaded query={query}>{renderFigures}</Loaded>
    </Screen>
  );
}
