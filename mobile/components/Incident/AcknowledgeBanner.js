import { firstSighting } from "@handrail/core/cases.js";
import { isReport } from "@handrail/core/forms.js";
import { useReview } from "../../hooks/useReview.js";
import { formatTime } from "../../utils/format.js";
import Banner from "../ui/Banner.js";
import Button from "../ui/Button.js";

/** For a reviewer: asks them to say that they have seen an urgent form, or a report that nobody has. */
export default function AcknowledgeBanner({ form }) {
  const { acknowledge } = useReview(form);
  const isUnseenReport = isReport(form) && !firstSighting(form);
  if (!form.urgentSince && !isUnseenReport) return null;

  const message = form.urgentSince
    ? {
        tone: "fail",
        icon: "alert-circle",
        title: `Urgent since ${formatTime(form.urgentSince)}`,
        text: "It stays pinned until someone acknowledges it.",
      }
    : {
        tone: "primary",
        icon: "eye-outline",
        title: "Not marked as seen yet",
        text: `Let ${form.authorName} know that you have read it.`,
      };

  return (
    <Banner {...message}>
      <Button
        label="Acknowledge"
        tone={message.tone}
        isBusy={acknowledge.isRunning}
        onPress={acknowledge.run}
      />
    </Banner>
  );
}
