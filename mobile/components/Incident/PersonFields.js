import { RELATIONS } from "@handrail/core/people.js";
import { optionsOf } from "../../utils/options.js";
import Bound from "../Input/Bound.js";
import SelectField from "../Input/SelectField.js";
import AppText from "../ui/AppText.js";
import OutcomesField from "./OutcomesField.js";

/** `prefix` is where the person sits in the form's values. */
export default function PersonFields({ form, prefix = "" }) {
  return (
    <>
      <AppText tone="neutral">Fill in what you know. The rest can be added later.</AppText>
      <Bound form={form} name={`${prefix}name`} label="Name" autoCapitalize="words" />
      <Bound
        form={form}
        name={`${prefix}relation`}
        as={SelectField}
        label="Who they are"
        options={optionsOf(RELATIONS)}
      />
      <Bound form={form} name={`${prefix}injury`} label="Injury" />
      <Bound form={form} name={`${prefix}bodyPart`} label="Part of the body" />
      <Bound form={form} name={`${prefix}outcomes`} as={OutcomesField} />
    </>
  );
}
