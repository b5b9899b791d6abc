import { ACTION_TYPES, actionSchema, PRIORITIES } from "@handrail/core/actions.js";
import { toast } from "sonner-native";
import AssignmentFields from "../../components/Action/AssignmentFields.js";
import PhotosField, { NEW_PHOTOS } from "../../components/Action/PhotosField.js";
import Bound from "../../components/Input/Bound.js";
import NoteField from "../../components/Input/NoteField.js";
import Segments from "../../components/Input/Segments.js";
import SiteField from "../../components/Input/SiteField.js";
import SubmitButton from "../../components/Input/SubmitButton.js";
import Banner from "../../components/ui/Banner.js";
import Screen from "../../components/ui/Screen.js";
import { useActionWork } from "../../hooks/useActions.js";
import { useLastSite } from "../../hooks/useDirectoryData.js";
import { useScreenForm } from "../../hooks/useScreenForm.js";
import { optionsOf } from "../../utils/options.js";

const schema = actionSchema.extend(NEW_PHOTOS);

const BLANK = {
  title: "",
  type: "corrective",
  description: "",
  assigneeId: null,
  dueDate: null,
  priority: "medium",
  photos: [],
};

const FOR_EVERYONE = {
  icon: "people-outline",
  title: "Everyone in your organisation can see this",
  text: "Leave out injuries and who was hurt.",
};
const IN_CONFIDENCE = {
  icon: "lock-closed",
  title: "This action is confidential",
  text: "Only you, the assignee, managers and admins can see it.",
};

/** Its route's params hold what is known from the form that the action is raised from. */
export default function ActionEditorScreen({ route }) {
  const { raise } = useActionWork();
  const lastSite = useLastSite();
  const form = useScreenForm({
    schema,
    defaultValues: { ...BLANK, siteId: lastSite?.id ?? null, ...route.params },
    async onSubmit(details) {
      await raise(details);
      toast.success("Action saved.");
    },
  });

  return (
    <Screen footer={<SubmitButton isDocked form={form} label="Save action" />}>
      <Banner tone="neutral" {...(route.params?.confidential ? IN_CONFIDENCE : FOR_EVERYONE)} />
      <Bound form={form} name="title" label="What needs doing?" required />
      <AssignmentFields form={form} />
      <Bound form={form} name="siteId" as={SiteField} />
      <Bound form={form} name="type" as={Segments} label="Type" options={optionsOf(ACTION_TYPES)} />
      <Bound
        form={form}
        name="priority"
        as={Segments}
        label="Priority"
        options={optionsOf(PRIORITIES)}
      />
      <Bound form={form} name="description" as={NoteField} label="Description" />
      <Bound form={form} name="photos" as={PhotosField} label="Photos" />
    </Screen>
  );
}
