import { useNavigation } from "@react-navigation/native";
import { useOutbox } from "../../hooks/useSync.js";
import StatusBadge from "../Form/StatusBadge.js";
import Badge from "../ui/Badge.js";
import Inline from "../ui/Inline.js";
import Row from "../ui/Row.js";
import Section from "../ui/Section.js";

const ROWS_SHOWN = 5;

export default function WaitingSection() {
  const navigation = useNavigation();
  const items = useOutbox().data?.items ?? [];
  if (items.length === 0) return null;

  const openOutbox = () => navigation.navigate("Outbox");
  function open({ entity, entityId, state }) {
    if (entity === "form" && state === "waiting") navigation.push("FormDetail", { id: entityId });
    else openOutbox();
  }

  return (
    <Section title="Waiting to send" link={{ label: "Outbox", onPress: openOutbox }}>
      {items.slice(0, ROWS_SHOWN).map((item) => (
        <Row
          key={item.id}
          icon="cloud-upload-outline"
          tone="waiting"
          title={item.label}
          subtitle="Nobody else can see this yet"
          onPress={() => open(item)}
        >
          <Inline>
            {item.state === "waiting" ? (
              <StatusBadge form={{ status: "queued" }} />
            ) : (
              <Badge label="Needs your attention" icon="alert-circle" tone="fail" />
            )}
          </Inline>
        </Row>
      ))}
    </Section>
  );
}
