export const colors = {
  page: "#F4F6F9",
  card: "#FFFFFF",
  heading: "#2C3E50",
  text: "#1F2D3A",
  muted: "#566573",
  border: "#8593A1",
  divider: "#E3E8EE",
  primary: "#1565C0",
  onColor: "#FFFFFF",
  darkroom: "#11181F",
};

/** Each colour reads at 4.5:1 or better on white, on the page and on its own tint. */
export const tones = {
  primary: { color: colors.primary, tint: "#E6F0FB" },
  pass: { color: "#1B7A3D", tint: "#E7F5EC" },
  fail: { color: "#C62828", tint: "#FDECEC" },
  waiting: { color: "#9A5B00", tint: "#FFF4DF" },
  neutral: { color: colors.muted, tint: "#EBEFF3" },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 8, card: 10, round: 999 };

export const touch = { least: 48, answer: 56 };

export const type = {
  display: { fontSize: 28, fontWeight: "700", color: colors.heading },
  title: { fontSize: 20, fontWeight: "700", color: colors.heading },
  heading: { fontSize: 17, fontWeight: "700", color: colors.heading },
  label: { fontSize: 16, fontWeight: "600", color: colors.heading },
  body: { fontSize: 16, color: colors.text },
  caption: { fontSize: 14, color: colors.muted },
  small: { fontSize: 13, fontWeight: "600", color: colors.muted },
};

export const cardSurface = {
  backgroundColor: colors.card,
  borderRadius: radius.card,
  boxShadow: "0 1px 3px rgba(44, 62, 80, 0.14)",
};

export const inputSurface = {
  minHeight: touch.least,
  flexDirection: "row",
  alignItems: "center",
  backgroundColor: colors.card,
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radius.control,
};
