import { KINDS } from "@handrail/core/forms.js";
import { countOf } from "@handrail/core/text.js";
import { useState } from "react";
import SiteField from "../../components/Input/SiteField.js";
import OptionSheet from "../../components/Modal/OptionSheet.js";
import EmptyState from "../../components/ui/EmptyState.js";
import Loaded from "../../components/ui/Loaded.js";
import Row from "../../components/ui/Row.js";
import Screen from "../../components/ui/Screen.js";
import Section from "../../components/ui/Section.js";
import { KIND_ICONS } from "../../constants/icons.js";
import { useLastSite, useOpenSites } from "../../hooks/useDirectoryData.js";
import { usePublishedTemplates, useStartDraft } from "../../hooks/useForms.js";
import { joinParts } from "../../utils/format.js";
import { siteOptions } from "../../utils/options.js";

const describe = ({ questionCount, scored, passMark, regulationRefs }) =>
  joinParts(
    countOf(questionCount, "question"),
    scored && `Pass mark ${passMark}%`,
    ...regulationRefs,
  );

function TemplatesByKind({ templates, onChoose }) {
  if (templates.length === 0) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title="No forms are published"
        text="Ask an admin to publish a template."
      />
    );
  }
  const kinds = Object.keys(KINDS).filter((kind) =>
    templates.some((template) => template.kind === kind),
  );
  return kinds.map((kind) => (
    <Section key={kind} title={KINDS[kind]}>
      {templates
        .filter((template) => template.kind === kind)
        .sort((first, second) => first.name.localeCompare(second.name))
        .map((template) => (
          <Row
            key={template.id}
            icon={KIND_ICONS[kind]}
            title={template.name}
            subtitle={describe(template)}
            onPress={() => onChoose(template)}
          />
        ))}
    </Section>
  ));
}

export default function NewFormScreen({ navigation }) {
  const templates = usePublishedTemplates();
  const sites = useOpenSites();
  const lastSite = useLastSite();
  const [chosenSiteId, setChosenSiteId] = useState(null);
  const [awaitingSite, setAwaitingSite] = useState(null);
  const start = useStartDraft((id) => navigation.replace("FormEditor", { id }));
  const siteId = chosenSiteId ?? lastSite?.id;

  const choose = (template) =>
    siteId ? start.run({ template, siteId }) : setAwaitingSite(template);

  return (
    <Screen>
      <SiteField value={siteId} onChange={setChosenSiteId} />
      <Loaded query={templates}>
        {(found) => <TemplatesByKind templates={found} onChoose={choose} />}
      </Loaded>
      {awaitingSite && (
        <OptionSheet
          title="Which site?"
          options={siteOptions(sites)}
          onChoose={(chosen) => start.run({ template: awaitingSite, siteId: chosen })}
          onClose={() => setAwaitingSite(null)}
        />
      )}
    </Screen>
  );
}
