import { documentReferencesSchema } from "@handrail/core/documents.js";
import { useState } from "react";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useDocumentWork } from "../../hooks/useDocuments.js";
import { useTask } from "../../hooks/useTask.js";
import Bound from "../Input/Bound.js";
import FormModal from "../Modal/FormModal.js";
import OptionSheet from "../Modal/OptionSheet.js";
import IconButton from "../ui/IconButton.js";
import ReferencesField from "./ReferencesField.js";

const OPTIONS = [
  { value: "references", label: "Change its regulations", icon: "library-outline" },
  { value: "retire", label: "Retire this document", icon: "archive-outline", tone: "fail" },
];

export default function DocumentMenu({ document: { id, title, regulationRefs } }) {
  const work = useDocumentWork();
  const confirm = useConfirm();
  const [shown, setShown] = useState(null);
  const retire = useTask("Could not retire the document", async () => {
    const question = {
      title: `Retire ${title}?`,
      message: "It will leave everyone's phone.",
      action: "Retire",
    };
    if (await confirm(question)) await work.retire(id);
  });

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label="Manage this document"
        isBusy={retire.isRunning}
        onPress={() => setShown("menu")}
      />
      {shown === "menu" && (
        <OptionSheet
          title={title}
          options={OPTIONS}
          onChoose={(choice) => (choice === "retire" ? retire.run() : setShown(choice))}
          onClose={() => setShown((now) => (now === "menu" ? null : now))}
        />
      )}
      {shown === "references" && (
        <FormModal
          title={title}
          submitLabel="Save"
          schema={documentReferencesSchema}
          defaultValues={{ regulationRefs }}
          onSubmit={(values) => work.setReferences({ id, ...values })}
          onClose={() => setShown(null)}
        >
          {(form) => <Bound form={form} name="regulationRefs" as={ReferencesField} />}
        </FormModal>
      )}
    </>
  );
}
