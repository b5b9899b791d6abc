import AppText from "./AppText.js";
import Stack from "./Stack.js";

/** A label over its value. It is left out when there is no value. */
export default function Fact({ label, value }) {
  if (!value) return null;
  return (
    <Stack gap="xs">
      <AppText variant="small">{label}</AppText>
      <AppText selectable>{value}</AppText>
    </Stack>
  );
}
