import { useState } from "react";
import OptionSheet from "../Modal/OptionSheet.js";
import Chip from "./Chip.js";

/** A filter on a list. With an `anyLabel`, it also offers null, which lets everything through. */
export default function FilterChip({ title, anyLabel, options, value = null, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const offered = anyLabel ? [{ value: null, label: anyLabel }, ...options] : options;
  const label = offered.find((option) => option.value === value)?.label ?? title;

  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        icon="chevron-down"
        isActive={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={offered}
          value={value}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
