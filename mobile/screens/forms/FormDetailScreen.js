import { KINDS } from "@handrail/core/forms.js";
import { mayReviewForm } from "@handrail/core/permissions.js";
import AnswerRow from "../../components/Record/AnswerRow.js";
import RecordOverview from "../../components/Record/RecordOverview.js";
import ReviewButtons from "../../components/Record/ReviewButtons.js";
import SummaryCard from "../../components/Record/SummaryCard.js";
import Banner from "../../components/ui/Banner.js";
import Button from "../../components/ui/Button.js";
import HeaderButtons from "../../components/ui/HeaderButtons.js";
import IconButton from "../../components/ui/IconButton.js";
import ListScreen from "../../components/ui/ListScreen.js";
import Section from "../../components/ui/Section.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import { useFormRecord } from "../../hooks/useFormRecord.js";
import { useTitle } from "../../hooks/useScreenFrame.js";
import { useSharePdf } from "../../hooks/useSharing.js";
import { answerRowsOf } from "../../utils/answerRows.js";
import { isOwnDraft } from "../../utils/history.js";

/** With a `revision`, it shows that earlier submission, which nothing more can be done with. */
export default function FormDetailScreen({ navigation, route }) {
  const { id, revision } = route.params;
  const { me } = useDirectory();
  const query = useFormRecord(id, revision);
  const sharePdf = useSharePdf();
  const record = query.data;
  useTitle(KINDS[record?.form.kind] ?? "Form");

  if (!record) return <ListScreen query={query} />;
  const { form, template } = record;
  const rows = answerRowsOf(form, template);
  const failedRows = rows.filter((row) => row.isFailed);
  const otherRows = rows.filter((row) => !row.isFailed);
  const list = {
    query,
    keyOf: (row) => row.question.id,
    renderItem: (row) => <AnswerRow row={row} />,
  };

  if (revision) {
    const header = (
      <>
        <Banner
          tone="neutral"
          icon="time-outline"
          title="An earlier submission"
          text="The form has been submitted again since."
        />
        <SummaryCard record={record} hasCriticalFail={form.criticalFail} />
      </>
    );
    return <ListScreen {...list} items={[...failedRows, ...otherRows]} header={header} />;
  }

  const editButton = isOwnDraft(form) && (
    <Button
      label="Edit this form"
      icon="create"
      onPress={() => navigation.popTo("FormEditor", { id })}
    />
  );
  const reviewButtons = form.status === "submitted" && mayReviewForm(me, form) && (
    <ReviewButtons submission={form} />
  );

  return (
    <ListScreen
      {...list}
      items={otherRows}
      footer={editButton || reviewButtons}
      header={
        <>
          <HeaderButtons>
            <IconButton
              icon="share-outline"
              label="Share as PDF"
              isBusy={sharePdf.isRunning}
              onPress={() => sharePdf.run(record)}
            />
          </HeaderButtons>
          <RecordOverview record={record} failedRows={failedRows} />
          {otherRows.length > 0 && (
            <Section title={failedRows.length > 0 ? "Other answers" : "Answers"} />
          )}
        </>
      }
    />
  );
}
