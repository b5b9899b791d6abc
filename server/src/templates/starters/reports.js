// The time, severity, account, photos, place and people hurt are built into every report, so
// these stay short. None of them needs typing.
const DANGERS = [
  "Slip or trip",
  "Fall from height",
  "Vehicle",
  "Machine or tool",
  "Falling or moving object",
  "Lifting or handling",
  "Electricity",
  "Fire, heat or explosion",
  "Chemical, dust or gas",
  "Violence or an animal",
  "Something else",
];

const danger = { text: "What was involved?", type: "choice", options: DANGERS };
const madeSafe = { text: "Has the area been made safe?", type: "yesno", failAnswer: "no" };

export const hazardReport = {
  name: "Hazard report",
  kind: "hazard",
  questions: [{ ...danger, required: true }, madeSafe],
};

export const nearMissReport = { ...hazardReport, name: "Near miss report", kind: "near_miss" };

// Nothing here is required: a first report of an injury is never held up.
export const incidentReport = {
  name: "Incident report",
  kind: "incident",
  questions: [
    danger,
    madeSafe,
    { text: "What was done straight away?", type: "text" },
    { text: "Who saw it happen?", type: "text" },
  ],
};
