import { firstSighting } from "@handrail/core/cases.js";
import { diallable } from "@handrail/core/sites.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSite } from "../../hooks/useDirectoryData.js";
import { useTask } from "../../hooks/useTask.js";
import { formatTime } from "../../utils/format.js";
import Banner from "../ui/Banner.js";
import Button from "../ui/Button.js";

/** Tells the reporter whether anyone knows yet, and gives them a way to make sure. */
export default function ReportStanding({ form }) {
  const { dial } = useServices();
  const site = useSite(form.siteId);
  const call = useTask(`Could not dial ${site?.emergencyPhone}`, () =>
    dial(diallable(site.emergencyPhone)),
  );
  const isReportUnsent = form.status === "queued" && !form.receivedAt;

  if (isReportUnsent || form.followUps.some((entry) => entry.isUnsent)) {
    return (
      <Banner
        tone="fail"
        icon="cloud-offline"
        title={
          isReportUnsent ? "Not sent yet. Nobody has been told" : "Your follow-up is not sent yet"
        }
        text="It is safe on this phone, and goes as soon as there is signal. If it cannot wait, tell someone now."
      >
        {Boolean(site?.emergencyPhone) && (
          <Button
            label={`Call ${site.emergencyName || "the emergency contact"}`}
            icon="call"
            tone="fail"
            onPress={call.run}
          />
        )}
      </Banner>
    );
  }

  if (!form.receivedAt) return null;
  const received = `Received ${formatTime(form.receivedAt)}`;
  const closing = form.closedAt && form.history.findLast((entry) => entry.type === "closed");
  const latest = closing || firstSighting(form);
  if (!latest)
    return (
      <Banner
        tone="primary"
        icon="cloud-done"
        title={received}
        text="Nobody has marked it as seen yet."
      />
    );

  const title = `${closing ? "Closed" : "Seen"} by ${latest.userName}, ${formatTime(latest.at)}`;
  return (
    <Banner
      tone="pass"
      icon={closing ? "checkmark-done-circle" : "eye"}
      title={title}
      text={received}
    />
  );
}
