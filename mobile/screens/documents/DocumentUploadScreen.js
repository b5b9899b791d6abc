import { documentSchema } from "@handrail/core/documents.js";
import { LIMITS, MEGABYTE } from "@handrail/core/limits.js";
import { useState } from "react";
import { z } from "zod";
import ReferencesField from "../../components/Document/ReferencesField.js";
import Bound from "../../components/Input/Bound.js";
import DateField from "../../components/Input/DateField.js";
import Field from "../../components/Input/Field.js";
import PickerBox from "../../components/Input/PickerBox.js";
import SubmitButton from "../../components/Input/SubmitButton.js";
import OfflineNote from "../../components/Outbox/OfflineNote.js";
import ProgressBar from "../../components/ui/ProgressBar.js";
import Screen from "../../components/ui/Screen.js";
import { useServices } from "../../context/ServicesContext.js";
import { useDocumentWork } from "../../hooks/useDocuments.js";
import { useScreenForm } from "../../hooks/useScreenForm.js";
import { useTask } from "../../hooks/useTask.js";

const schema = documentSchema.omit({ id: true }).extend({
  file: z
    .looseObject({}, "Choose a PDF or an image.")
    .refine(
      ({ size = 0 }) => size <= LIMITS.documentBytes,
      `Choose a file of at most ${LIMITS.documentBytes / MEGABYTE} MB.`,
    ),
});

const BLANK = {
  file: null,
  title: "",
  category: "",
  version: "1",
  reviewDate: null,
  regulationRefs: [],
};

function FileField({ value, error, onChange }) {
  const { pickDocument, newId } = useServices();
  const pick = useTask("Could not open the file", async () => {
    const file = await pickDocument();
    // Each file gets its own id, since the server never replaces one that it already has.
    if (file) onChange({ id: newId(), uri: file.uri, name: file.name, size: file.size });
  });

  return (
    <Field label="File" required error={error}>
      <PickerBox
        label="File"
        text={value?.name}
        placeholder="Choose a PDF or an image"
        icon="attach"
        isWrong={Boolean(error)}
        onPress={pick.run}
      />
    </Field>
  );
}

export default function DocumentUploadScreen() {
  const { upload } = useDocumentWork();
  const [progress, setProgress] = useState(0);
  const form = useScreenForm({
    schema,
    defaultValues: BLANK,
    onSubmit: ({ file, ...details }) =>
      upload({ uri: file.uri, details: { ...details, id: file.id }, onProgress: setProgress }),
  });

  const footer = (
    <>
      {form.isSubmitting && <ProgressBar label="Uploaded so far" fraction={progress} />}
      <SubmitButton isDocked form={form} label="Upload" />
    </>
  );

  return (
    <Screen footer={footer}>
      <OfflineNote text="Uploading needs a connection." />
      <Bound form={form} name="file" as={FileField} />
      <Bound form={form} name="title" label="Title" required />
      <Bound
        form={form}
        name="category"
        label="Category"
        required
        placeholder="For example, Procedures"
      />
      <Bound form={form} name="version" label="Version" required />
      <Bound form={form} name="reviewDate" as={DateField} label="Review date" required />
      <Bound form={form} name="regulationRefs" as={ReferencesField} />
    </Screen>
  );
}
