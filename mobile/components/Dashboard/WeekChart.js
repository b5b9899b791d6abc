import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Svg, { Rect, Text } from "react-native-svg";
import { colors, space, tones, touch } from "../../styles/theme.js";
import { formatShortDate } from "../../utils/format.js";
import AppText from "../ui/AppText.js";
import Card from "../ui/Card.js";
import Touchable from "../ui/Touchable.js";

const HEIGHT = 104;
const TALLEST_BAR = 80;

function Bar({ label, fraction, color }) {
  const height = fraction * TALLEST_BAR;
  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect x="18%" y={HEIGHT - height} width="64%" height={height} rx={3} fill={color} />
      <Rect x={0} y={HEIGHT - 1} width="100%" height={1} fill={colors.border} />
      <Text
        x="50%"
        y={HEIGHT - height - 6}
        fill={colors.heading}
        fontFamily="sans-serif"
        fontSize={13}
        fontWeight="bold"
        textAnchor="middle"
      >
        {label}
      </Text>
    </Svg>
  );
}

/** One labelled bar for each week's `figure`. Weeks that do not fit scroll, starting from the latest. */
export default function WeekChart({
  title,
  weeks,
  figure,
  tone,
  most,
  format = String,
  onPressWeek,
}) {
  const scroll = useRef(null);
  const fullHeight = most ?? Math.max(1, ...weeks.map((week) => week[figure]));

  return (
    <Card style={styles.card}>
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      <ScrollView
        ref={scroll}
        horizontal
        persistentScrollbar
        contentContainerStyle={styles.weeks}
        onContentSizeChange={() => scroll.current.scrollToEnd({ animated: false })}
      >
        {weeks.map((week) => (
          <Touchable
            key={week.from}
            aria-label={`${title}, week from ${formatShortDate(week.from)}: ${format(week[figure])}`}
            onPress={() => onPressWeek(week)}
            style={styles.week}
          >
            <Bar
              label={format(week[figure])}
              fraction={week[figure] / fullHeight}
              color={tones[tone].color}
            />
            <AppText variant="small" style={styles.date}>
              {formatShortDate(week.from)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: space.sm, paddingBottom: space.sm },
  title: { paddingHorizontal: space.sm },
  weeks: { flexGrow: 1, paddingBottom: space.sm },
  week: { width: touch.least, flexGrow: 1, gap: space.xs },
  date: { fontWeight: "400", textAlign: "center" },
});
