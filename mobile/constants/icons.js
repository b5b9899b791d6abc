export const KIND_ICONS = {
  inspection: "clipboard-outline",
  audit: "shield-checkmark-outline",
  hazard: "warning-outline",
  incident: "medkit-outline",
  near_miss: "flash-outline",
};
