import { countOf } from "@handrail/core/text.js";
import { formatRate, joinParts } from "../../utils/format.js";
import AppText from "../ui/AppText.js";
import Row from "../ui/Row.js";
import Section from "../ui/Section.js";
import Figure from "./Figure.js";
import FigureRow from "./FigureRow.js";
import WeekChart from "./WeekChart.js";

const WEEKS_IN_VIEW = 6;

export default function Trends({ dashboard: { figures, weeks, failingQuestions }, openRecords }) {
  const chart = (filters) => ({
    weeks,
    onPressWeek: ({ from, to }) => openRecords({ ...filters, from, to }),
  });

  return (
    <>
      <Section title="Audits and reports">
        <FigureRow>
          <Figure
            label="Audits"
            value={figures.audits}
            onPress={() => openRecords({ kind: "audit" })}
          />
          <Figure
            label="Failed audits"
            value={figures.failedAudits}
            onPress={() => openRecords({ kind: "audit", result: "fail" })}
          />
          <Figure
            label="Near misses"
            value={figures.nearMisses}
            onPress={() => openRecords({ kind: "near_miss" })}
          />
          <Figure
            label="Hazards"
            value={figures.hazards}
            onPress={() => openRecords({ kind: "hazard" })}
          />
        </FigureRow>
      </Section>
      <Section title="Week by week">
        {weeks.length > WEEKS_IN_VIEW && (
          <AppText variant="caption">Swipe a chart sideways for earlier weeks.</AppText>
        )}
        <WeekChart
          title="Incidents"
          figure="incidents"
          tone="fail"
          {...chart({ kind: "incident" })}
        />
        <WeekChart
          title="Near misses"
          figure="nearMisses"
          tone="waiting"
          {...chart({ kind: "near_miss" })}
        />
        <WeekChart
          title="Pass rate"
          figure="passRate"
          tone="primary"
          most={100}
          format={formatRate}
          {...chart({ kind: "inspection", result: "scored" })}
        />
      </Section>
      {failingQuestions.length > 0 && (
        <Section title="Questions that fail most">
          {failingQuestions.map(({ id, text, templateName, count }) => (
            <Row
              key={id}
              title={text}
              subtitle={joinParts(`Failed ${countOf(count, "time")}`, templateName)}
              onPress={() => openRecords({ kind: "inspection,audit", failedQuestionId: id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
