import { KINDS } from "@handrail/core/forms.js";
import { useNavigation } from "@react-navigation/native";
import { formatTime } from "../../utils/format.js";
import Banner from "../ui/Banner.js";

/** Pins the urgent forms that nobody has acknowledged. */
export default function UrgentBanner({ forms = [] }) {
  const navigation = useNavigation();
  if (forms.length === 0) return null;

  const [newest] = forms;
  const subject = `${KINDS[newest.kind].toLowerCase()} at ${newest.siteName}`;
  const message =
    forms.length === 1
      ? {
          title: `Urgent: ${subject}`,
          text: `Not acknowledged since ${formatTime(newest.urgentSince)}`,
          onPress: () => navigation.push("FormDetail", { id: newest.id }),
        }
      : {
          title: `${forms.length} urgent, not acknowledged`,
          text: `Newest: ${subject}`,
          onPress: () => navigation.navigate("Urgent"),
        };

  return <Banner tone="fail" icon="alert-circle" {...message} />;
}
