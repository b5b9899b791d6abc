import { isReport } from "@handrail/core/forms.js";
import { useNavigation } from "@react-navigation/native";

/** Everyone sees actions, so nothing is copied from a report, where it might describe an injury. */
function descriptionFrom(form, question) {
  if (!question || isReport(form)) return "";
  const note = form.answers.find((answer) => answer.questionId === question.id)?.note;
  return [question.text, note].filter(Boolean).join("\n");
}

/** Gives a function that opens the Action editor for a form, or for one of its questions. */
export function useRaiseAction() {
  const navigation = useNavigation();
  return (form, question) =>
    navigation.navigate("ActionEditor", {
      formId: form.id,
      questionId: question?.id ?? null,
      siteId: form.siteId,
      confidential: form.confidential,
      description: descriptionFrom(form, question),
    });
}
