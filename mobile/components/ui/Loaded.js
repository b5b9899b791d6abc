import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, space } from "../../styles/theme.js";
import Button from "./Button.js";
import EmptyState from "./EmptyState.js";

/** Shows a query's loading, offline or error state, and hands its data to `children` once it has any. */
export default function Loaded({ query: { data, error, refetch }, children }) {
  if (data !== undefined) return children(data);
  if (!error)
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );

  const retry = <Button label="Try again" icon="refresh" kind="outline" onPress={refetch} />;
  if (error.code === "no_answer") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="This needs a connection"
        text="Handrail's server cannot be reached. Try again when you have signal."
      >
        {retry}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="alert-circle-outline" title="This could not be loaded" text={error.message}>
      {retry}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xl },
});
