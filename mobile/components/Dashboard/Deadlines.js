import { KINDS } from "@handrail/core/forms.js";
import { useNavigation } from "@react-navigation/native";
import { useNow } from "../../hooks/useTime.js";
import { formatTimeLeft, joinParts } from "../../utils/format.js";
import Banner from "../ui/Banner.js";

/** Reports whose regulator's clock is running. */
export default function Deadlines({ reports }) {
  const navigation = useNavigation();
  const now = useNow();
  return reports.map(({ id, kind, siteName, dutyDueAt }) => (
    <Banner
      key={id}
      tone={dutyDueAt < now ? "fail" : "waiting"}
      icon="alarm"
      title={joinParts("May be reportable", formatTimeLeft(dutyDueAt, now))}
      text={`${KINDS[kind]} at ${siteName}`}
      onPress={() => navigation.push("FormDetail", { id })}
    />
  ));
}
