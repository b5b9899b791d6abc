import { KINDS } from "@handrail/core/forms.js";
import { countOf } from "@handrail/core/text.js";
import OfflineNote from "../../components/Outbox/OfflineNote.js";
import Badge from "../../components/ui/Badge.js";
import Button from "../../components/ui/Button.js";
import IconButton from "../../components/ui/IconButton.js";
import Inline from "../../components/ui/Inline.js";
import ListScreen from "../../components/ui/ListScreen.js";
import Row from "../../components/ui/Row.js";
import { KIND_ICONS } from "../../constants/icons.js";
import { useServices } from "../../context/ServicesContext.js";
import { useTemplateList, useTemplateWork } from "../../hooks/useAdmin.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useTask } from "../../hooks/useTask.js";
import { joinParts } from "../../utils/format.js";

function TemplateRow({
  template: { id, name, kind, status, version, questionCount, hasUnpublishedChanges },
  onPress,
}) {
  const confirm = useConfirm();
  const work = useTemplateWork(id);
  const retire = useTask("Could not retire the template", async () => {
    const message =
      "Nobody can start it any more. Forms that were already started can still be sent.";
    if (await confirm({ title: `Retire ${name}?`, message, action: "Retire" })) await work.retire();
  });
  const retireButton = (
    <IconButton
      icon="archive-outline"
      label={`Retire ${name}`}
      tone="neutral"
      onPress={retire.run}
    />
  );

  return (
    <Row
      icon={KIND_ICONS[kind]}
      title={name}
      subtitle={joinParts(KINDS[kind], countOf(questionCount, "question"))}
      accessory={status !== "retired" && retireButton}
      onPress={onPress}
    >
      <Inline gap="xs" wrap>
        {status === "published" && (
          <Badge label={`Version ${version}`} icon="checkmark-circle" tone="pass" />
        )}
        {status === "retired" && <Badge label="Retired" icon="archive-outline" />}
        {hasUnpublishedChanges && (
          <Badge label="Unpublished draft" icon="create-outline" tone="waiting" />
        )}
      </Inline>
    </Row>
  );
}

export default function TemplatesScreen({ navigation }) {
  const { newId } = useServices();
  const templates = useTemplateList();
  const build = (params) => navigation.navigate("TemplateBuilder", params);

  return (
    <ListScreen
      query={templates}
      header={templates.data && <OfflineNote />}
      renderItem={(template) => (
        <TemplateRow template={template} onPress={() => build({ id: template.id })} />
      )}
      footer={
        <Button
          label="New template"
          icon="add"
          onPress={() => build({ id: newId(), isNew: true })}
        />
      }
    />
  );
}
