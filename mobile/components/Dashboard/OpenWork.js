import { useNavigation } from "@react-navigation/native";
import QueueRow from "../Record/QueueRow.js";
import Section from "../ui/Section.js";
import Figure from "./Figure.js";
import FigureRow from "./FigureRow.js";

/** What still needs someone. These figures ignore the dashboard's period. */
export default function OpenWork({
  dashboard: { openReports, openActions, overdueActions },
  siteId,
  children,
}) {
  const navigation = useNavigation();
  const showActions = (filters) =>
    navigation.navigate("Actions", { scope: "all", status: "outstanding", siteId, ...filters });

  return (
    <Section title="Still open, from any date">
      <FigureRow>
        <Figure
          label="Open reports"
          value={openReports}
          onPress={() => navigation.navigate("Records", { siteId, open: true })}
        />
        <Figure
          label="Open actions"
          value={openActions}
          onPress={() => showActions({ overdue: false })}
        />
        <Figure
          label="Overdue actions"
          value={overdueActions}
          tone={overdueActions > 0 ? "fail" : undefined}
          onPress={() => showActions({ overdue: true })}
        />
      </FigureRow>
      {children}
      <QueueRow />
    </Section>
  );
}
