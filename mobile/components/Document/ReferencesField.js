import { useState } from "react";
import ListField from "../Input/ListField.js";
import FullScreenModal from "../Modal/FullScreenModal.js";
import RegulationSearch from "./RegulationSearch.js";

/** The regulations that a document or template refers to, as their citations. */
export default function ReferencesField({ value, error, onChange }) {
  const [isSearching, setIsSearching] = useState(false);
  function attach(citation) {
    if (!value.includes(citation)) onChange([...value, citation]);
    setIsSearching(false);
  }

  return (
    <ListField
      label="Regulations"
      error={error}
      texts={value}
      addLabel="Attach a regulation"
      onAdd={() => setIsSearching(true)}
      onRemove={(index) => onChange(value.toSpliced(index, 1))}
    >
      {isSearching && (
        <FullScreenModal title="Regulation lookup" onClose={() => setIsSearching(false)}>
          <RegulationSearch onChoose={attach} />
        </FullScreenModal>
      )}
    </ListField>
  );
}
