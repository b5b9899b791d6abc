import { KINDS } from "@handrail/core/forms.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KIND_ICONS } from "../../constants/icons.js";
import { useServices } from "../../context/ServicesContext.js";
import { useLastSite, useOpenSites } from "../../hooks/useDirectoryData.js";
import { usePublishedTemplates, useStartDraft } from "../../hooks/useForms.js";
import { cardSurface, space } from "../../styles/theme.js";
import { siteOptions } from "../../utils/options.js";
import OptionSheet from "../Modal/OptionSheet.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Touchable from "../ui/Touchable.js";

const TONES = { incident: "fail", near_miss: "waiting", hazard: "primary" };

/** One tap starts a report at the last site used, from the newest template of its kind. */
export default function ReportButtons() {
  const navigation = useNavigation();
  const { alert } = useServices();
  const templates = usePublishedTemplates().data;
  const sites = useOpenSites();
  const lastSite = useLastSite();
  const start = useStartDraft((id) => navigation.navigate("FormEditor", { id }));
  const [awaitingSite, setAwaitingSite] = useState(null);

  function report(kind) {
    const template = templates.findLast((each) => each.kind === kind);
    if (!template)
      alert(
        "There is no form for this yet",
        "Tell your supervisor directly, and ask an admin to publish one.",
      );
    else if (lastSite) start.run({ template, siteId: lastSite.id });
    else setAwaitingSite(template);
  }

  return (
    <View style={styles.row}>
      {Object.entries(TONES).map(([kind, tone]) => (
        <Touchable
          key={kind}
          aria-label={`Report: ${KINDS[kind]}`}
          disabled={!templates}
          onPress={() => report(kind)}
          style={styles.button}
        >
          <Icon name={KIND_ICONS[kind]} size={30} tone={tone} />
          <AppText variant="label" tone={tone} style={styles.label}>
            {KINDS[kind]}
          </AppText>
        </Touchable>
      ))}
      {awaitingSite && (
        <OptionSheet
          title="Which site?"
          options={siteOptions(sites)}
          onChoose={(siteId) => start.run({ template: awaitingSite, siteId })}
          onClose={() => setAwaitingSite(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  button: {
    ...cardSurface,
    flex: 1,
    minHeight: 84,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.xs,
  },
  label: { textAlign: "center" },
});
