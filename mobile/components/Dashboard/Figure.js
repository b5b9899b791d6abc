import { StyleSheet, View } from "react-native";
import { space, touch } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Inline from "../ui/Inline.js";
import Touchable from "../ui/Touchable.js";

function Change({ amount, good }) {
  if (amount === null) return <AppText variant="small">–</AppText>;
  if (amount === 0) return <AppText variant="small">Same</AppText>;

  const direction = amount > 0 ? "up" : "down";
  const verdict = direction === good ? "pass" : "fail";
  const tone = good ? verdict : "neutral";
  return (
    <Inline style={styles.change}>
      <Icon name={`arrow-${direction}`} size={13} tone={tone} />
      <AppText variant="small" tone={tone}>
        {Math.abs(amount)}
      </AppText>
    </Inline>
  );
}

/** One number. `change` is its rise on the period before, and `good` the direction that is welcome. */
export default function Figure({ label, value, tone, change, good, onPress }) {
  const Body = onPress ? Touchable : View;
  const movement = change
    ? `, ${change > 0 ? "up" : "down"} ${Math.abs(change)} on the period before`
    : "";

  return (
    <Body
      accessible
      aria-label={`${label}: ${value}${movement}`}
      onPress={onPress}
      style={styles.figure}
    >
      <AppText variant="title" tone={tone}>
        {value}
      </AppText>
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
      {change !== undefined && <Change amount={change} good={good} />}
    </Body>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    minWidth: touch.least,
    minHeight: touch.least,
    alignItems: "center",
    gap: 2,
    paddingVertical: space.xs,
  },
  label: { fontWeight: "400" },
  change: { gap: 0 },
});
