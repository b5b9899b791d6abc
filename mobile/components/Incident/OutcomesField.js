import { OUTCOMES } from "@handrail/core/people.js";
import { useState } from "react";
import { optionsOf } from "../../utils/options.js";
import ListField from "../Input/ListField.js";
import OptionSheet from "../Modal/OptionSheet.js";

export default function OutcomesField({ value, onChange }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const unchosen = optionsOf(OUTCOMES).filter(
    (option) => !value.some(({ type }) => type === option.value),
  );

  return (
    <ListField
      label="Outcomes so far"
      texts={value.map((outcome) => OUTCOMES[outcome.type])}
      addLabel="Add an outcome"
      onAdd={() => setIsChoosing(true)}
      onRemove={(index) => onChange(value.toSpliced(index, 1))}
    >
      {isChoosing && (
        <OptionSheet
          title="Outcome"
          options={unchosen}
          onChoose={(type) => onChange([...value, { type }])}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ListField>
  );
}
