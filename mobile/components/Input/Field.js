import AppText from "../ui/AppText.js";
import Stack from "../ui/Stack.js";
import Problem from "./Problem.js";

/** The label and hint above an input, and its error below. */
export default function Field({ label, hint, required = false, error, children }) {
  return (
    <Stack gap="xs">
      {Boolean(label) && (
        <AppText variant="label">
          {label}
          {required && (
            <AppText variant="label" tone="fail">
              &nbsp;*
            </AppText>
          )}
        </AppText>
      )}
      {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
      {children}
      <Problem message={error} />
    </Stack>
  );
}
