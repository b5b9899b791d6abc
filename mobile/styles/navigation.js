import { colors, tones } from "./theme.js";

const systemFont = (fontWeight) => ({ fontFamily: "System", fontWeight });

export const NAVIGATION_THEME = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.heading,
    border: colors.divider,
    notification: tones.fail.color,
  },
  fonts: {
    regular: systemFont("400"),
    medium: systemFont("600"),
    bold: systemFont("600"),
    heavy: systemFont("700"),
  },
};
