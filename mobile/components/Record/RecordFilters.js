import { calendarDate, orNull } from "@handrail/core/fields.js";
import { FORM_STATUSES, KINDS } from "@handrail/core/forms.js";
import { useState } from "react";
import { z } from "zod";
import { formatShortDate } from "../../utils/format.js";
import { optionsOf } from "../../utils/options.js";
import Bound from "../Input/Bound.js";
import Chip from "../Input/Chip.js";
import DateField from "../Input/DateField.js";
import FilterChip from "../Input/FilterChip.js";
import SiteFilter from "../Input/SiteFilter.js";
import FormModal from "../Modal/FormModal.js";
import Inline from "../ui/Inline.js";

const KIND_OPTIONS = optionsOf({ ...KINDS, "inspection,audit": "Inspections and audits" });
const STATUS_OPTIONS = optionsOf(FORM_STATUSES).filter(
  ({ value }) => value !== "draft" && value !== "queued",
);
const RESULT_OPTIONS = optionsOf({ pass: "Passed", fail: "Failed", scored: "Passed or failed" });

const periodSchema = z
  .object({ from: orNull(calendarDate()), to: orNull(calendarDate()) })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: "The last day is before the first.",
  });

function periodLabel({ from, to }) {
  if (from && to) return `${formatShortDate(from)} – ${formatShortDate(to)}`;
  if (from) return `From ${formatShortDate(from)}`;
  return to ? `Until ${formatShortDate(to)}` : "Any date";
}

export default function RecordFilters({ filters, onChange }) {
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { from = null, to = null } = filters;
  const bind = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ [name]: value }),
  });

  return (
    <Inline wrap>
      <SiteFilter {...bind("siteId")} />
      <FilterChip title="Kind" anyLabel="All kinds" options={KIND_OPTIONS} {...bind("kind")} />
      <FilterChip
        title="Status"
        anyLabel="Any status"
        options={STATUS_OPTIONS}
        {...bind("status")}
      />
      <FilterChip
        title="Result"
        anyLabel="Any result"
        options={RESULT_OPTIONS}
        {...bind("result")}
      />
      <Chip
        label={periodLabel(filters)}
        icon="calendar-outline"
        isActive={Boolean(from || to)}
        onPress={() => setIsChoosingDates(true)}
      />
      {filters.open && (
        <Chip label="Open reports" icon="close" isActive onPress={() => onChange({ open: null })} />
      )}
      {filters.failedQuestionId && (
        <Chip
          label="Failed one question"
          icon="close"
          isActive
          onPress={() => onChange({ failedQuestionId: null })}
        />
      )}
      {isChoosingDates && (
        <FormModal
          title="Dates"
          submitLabel="Show these dates"
          schema={periodSchema}
          defaultValues={{ from, to }}
          onSubmit={onChange}
          onClose={() => setIsChoosingDates(false)}
        >
          {(form) => (
            <>
              <Bound form={form} name="from" as={DateField} label="First day" />
              <Bound form={form} name="to" as={DateField} label="Last day" />
            </>
          )}
        </FormModal>
      )}
    </Inline>
  );
}
