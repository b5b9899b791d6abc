import { isReport } from "@handrail/core/forms.js";
import { mayReviewForm } from "@handrail/core/permissions.js";
import { countPhotosToCome } from "@handrail/core/photos.js";
import { countOf } from "@handrail/core/text.js";
import { useDirectory } from "../../context/DirectoryContext.js";
import ReturnedBanner from "../Form/ReturnedBanner.js";
import AcknowledgeBanner from "../Incident/AcknowledgeBanner.js";
import ReportStanding from "../Incident/ReportStanding.js";
import SyncBanner from "../Outbox/SyncBanner.js";
import Banner from "../ui/Banner.js";

/** What the reader should know about a form before they read it. */
export default function RecordBanners({ form }) {
  const { me } = useDirectory();
  const isReporter =
    isReport(form) && (form.authorId === me.id || form.followUps.some((entry) => entry.isUnsent));
  const photosToCome = countPhotosToCome(form.photos);

  return (
    <>
      {isReporter && <ReportStanding form={form} />}
      <SyncBanner isQuiet />
      {mayReviewForm(me, form) && <AcknowledgeBanner form={form} />}
      <ReturnedBanner form={form} />
      {photosToCome > 0 && (
        <Banner
          tone="waiting"
          icon="images-outline"
          title={`${countOf(photosToCome, "photo")} still to come`}
        />
      )}
    </>
  );
}
