import { KINDS } from "@handrail/core/forms.js";
import { useRaiseAction } from "../../hooks/useRaiseAction.js";
import ActionRow from "../Action/ActionRow.js";
import Banner from "../ui/Banner.js";
import Button from "../ui/Button.js";
import Section from "../ui/Section.js";

/** A form's linked actions. A failed form without one is offered one, and not forced to take it. */
export default function ActionsSection({ form, actions }) {
  const raiseAction = useRaiseAction();
  const button = (
    <Button
      label="Raise action"
      icon="flag-outline"
      kind="outline"
      onPress={() => raiseAction(form)}
    />
  );

  if (form.passed === false && actions.length === 0) {
    return (
      <Banner
        tone="waiting"
        icon="flag"
        title={`This ${KINDS[form.kind].toLowerCase()} failed`}
        text="Raise an action, so that someone puts it right."
      >
        {button}
      </Banner>
    );
  }
  return (
    <Section title="Actions">
      {actions.map((action) => (
        <ActionRow key={action.id} action={action} />
      ))}
      {button}
    </Section>
  );
}
