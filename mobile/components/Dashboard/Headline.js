import { formatRate } from "../../utils/format.js";
import Figure from "./Figure.js";
import FigureRow from "./FigureRow.js";

/** The period's main figures, each with its change on the period before. */
export default function Headline({ figures, previous, openRecords }) {
  function changeIn(name) {
    if (figures[name] === null || previous[name] === null) return null;
    return Math.round((figures[name] - previous[name]) * 10) / 10;
  }
  const figure = (name, filters) => ({
    value: figures[name],
    change: changeIn(name),
    onPress: () => openRecords(filters),
  });

  return (
    <FigureRow>
      <Figure label="Inspections" {...figure("inspections", { kind: "inspection" })} />
      <Figure
        label="Pass rate"
        good="up"
        {...figure("passRate", { kind: "inspection", result: "scored" })}
        value={formatRate(figures.passRate)}
      />
      <Figure
        label="Failed"
        good="down"
        tone={figures.failed > 0 ? "fail" : undefined}
        {...figure("failed", { kind: "inspection", result: "fail" })}
      />
      <Figure label="Incidents" good="down" {...figure("incidents", { kind: "incident" })} />
    </FigureRow>
  );
}
