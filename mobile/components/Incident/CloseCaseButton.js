import { closingSchema } from "@handrail/core/cases.js";
import { countOf } from "@handrail/core/text.js";
import { useState } from "react";
import { useReview } from "../../hooks/useReview.js";
import Bound from "../Input/Bound.js";
import NoteField from "../Input/NoteField.js";
import FormModal from "../Modal/FormModal.js";
import AppText from "../ui/AppText.js";
import Banner from "../ui/Banner.js";
import Button from "../ui/Button.js";

export default function CloseCaseButton({ report, hasOpenDuty, actions }) {
  const { close } = useReview(report);
  const [isClosing, setIsClosing] = useState(false);
  const unverified = actions.filter((action) => action.status !== "verified").length;

  return (
    <>
      <Button
        label="Close this case"
        icon="lock-closed-outline"
        kind="outline"
        disabled={hasOpenDuty}
        onPress={() => setIsClosing(true)}
      />
      {hasOpenDuty && (
        <AppText variant="caption">It can be closed once each reporting duty is answered.</AppText>
      )}
      {isClosing && (
        <FormModal
          title="Close this case"
          submitLabel="Close the case"
          schema={closingSchema}
          defaultValues={{ reason: "" }}
          onSubmit={close}
          onClose={() => setIsClosing(false)}
        >
          {(form) => (
            <>
              <AppText>
                {report.authorName} will be told. The case reopens by itself if a later entry opens
                a reporting duty.
              </AppText>
              {unverified > 0 && (
                <Banner
                  tone="waiting"
                  icon="flag"
                  title={`${countOf(unverified, "action is", "actions are")} not verified`}
                />
              )}
              <Bound
                form={form}
                name="reason"
                as={NoteField}
                label="Reason"
                required={unverified > 0}
              />
            </>
          )}
        </FormModal>
      )}
    </>
  );
}
