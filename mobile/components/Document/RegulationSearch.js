import { useState } from "react";
import { useRegulationSearch } from "../../hooks/useDocuments.js";
import { joinParts } from "../../utils/format.js";
import SearchField from "../Input/SearchField.js";
import AppText from "../ui/AppText.js";
import EmptyState from "../ui/EmptyState.js";
import ListScreen from "../ui/ListScreen.js";
import Row from "../ui/Row.js";

const SOURCES =
  "US titles are from the eCFR. British titles are from legislation.gov.uk, and contain public sector information licensed under the Open Government Licence v3.0. Check that a rule is still in force before you rely on it.";

/** With `onChoose`, each result can be pressed. */
export default function RegulationSearch({ onChoose }) {
  const [typed, setTyped] = useState("");
  const words = typed.trim();
  const results = useRegulationSearch(words);

  return (
    <ListScreen
      query={results}
      keyOf={(regulation) => regulation.citation}
      header={<SearchField label="Search regulations" value={typed} onChange={setTyped} />}
      renderItem={({ citation, title, topic }) => (
        <Row
          title={title}
          subtitle={joinParts(citation, topic)}
          onPress={onChoose && (() => onChoose(citation))}
        />
      )}
      empty={
        <>
          <EmptyState
            icon="library-outline"
            title={words ? "No rule matches" : "Find a US or British rule"}
            text="Try an everyday word such as forklift, or a number such as 1910.147."
          />
          <AppText variant="caption">{SOURCES}</AppText>
        </>
      }
    />
  );
}
