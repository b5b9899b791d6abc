import FormRow from "../Form/FormRow.js";
import Banner from "../ui/Banner.js";
import Section from "../ui/Section.js";
import FailedFormRow from "./FailedFormRow.js";

const FAILED_SHOWN = 3;
const CHECKS = "inspection,audit";

/** Failed inspections and audits, then all scores, each with the newest arrival first. */
export default function Arrivals({
  dashboard: { figures, failedInspections, latestScores },
  openRecords,
}) {
  const failed = figures.failed + figures.failedAudits;
  const seeFailed = {
    label: `See all ${failed}`,
    onPress: () => openRecords({ kind: CHECKS, result: "fail" }),
  };
  const seeScores = {
    label: "See all",
    onPress: () => openRecords({ kind: CHECKS, result: "scored" }),
  };

  if (latestScores.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="clipboard-outline"
        title="No scores in this period"
        text="They appear here as soon as they arrive."
      />
    );
  }
  return (
    <>
      <Section
        title={figures.failedAudits > 0 ? "Failed inspections and audits" : "Failed inspections"}
        link={failed > 0 && seeFailed}
      >
        {failedInspections.slice(0, FAILED_SHOWN).map((form) => (
          <FailedFormRow key={form.id} form={form} />
        ))}
        {failed === 0 && (
          <Banner tone="pass" icon="checkmark-circle" title="None failed in this period" />
        )}
      </Section>
      <Section title="Latest scores" link={seeScores}>
        {latestScores.map((form) => (
          <FormRow key={form.id} form={form} at={form.lastReceivedAt} />
        ))}
      </Section>
    </>
  );
}
