// The demo organisation. Its people are made up, and its phone numbers are reserved for fiction.
export const ORGANISATION = { name: "Northgate Works", timeZone: "Europe/London" };

const site = (name, address, regulator, emergencyPhone, slipRate) => ({
  name,
  address,
  regulator,
  emergencyName: "Maggie Doyle",
  emergencyPhone,
  slipRate,
});

/** `slipRate` is how often an answer fails there. The last site has just opened. */
export const SITES = [
  site("Leeds Depot", "14 Canal Road, Leeds", "great_britain", "0113 496 0100", 0.05),
  site("Hull Docks", "Berth 6, Hull", "great_britain", "07700 900101", 0.13),
  site("Salford Riverside", "Quay Street, Salford", "great_britain", "0161 496 0102", 0.09),
  site("Toledo Plant", "900 Front Street, Toledo, Ohio", "us_osha", "+1 419 555 0103", 0.03),
  site("Fresno Yard", "22 Rail Avenue, Fresno, California", "california", "+1 559 555 0104", null),
];

export const OTHER_WORKERS = ["Priya Nair", "Tom Gallagher", "Marek Nowak"].map((name) => ({
  name,
  email: `${name.split(" ")[0].toLowerCase()}@handrail.test`,
  role: "worker",
}));

export const ACCOUNTS = {
  near_miss: [
    "A reversing forklift came within a metre of a driver walking to the office.",
    "A scaffold clip fell from the second lift and landed beside the walkway.",
    "A pallet slid off the top rack while the bay was empty.",
  ],
  hazard: [
    "Hydraulic oil is pooling under the dock leveller.",
    "The handrail on the mezzanine stairs is loose at the top.",
    "An extension lead runs across the wash bay floor.",
  ],
  incident: [
    "Caught a hand on steel banding while opening a delivery.",
    "A knife slipped while cutting shrink wrap.",
  ],
};

export const FINDINGS = [
  "Told the shift lead.",
  "Same as last week.",
  "Taped off until it is fixed.",
  "",
];

export const ACTION_TITLES = [
  "Clear and re-mark the walkway by bay 2",
  "Refit the guard on the band saw",
  "Replace the damaged extension leads",
  "Run a toolbox talk on reversing vehicles",
  "Restock the first aid kits",
  "Book the overdue sling examination",
];

export const DOCUMENTS = [
  {
    title: "Fire evacuation plan",
    category: "Emergency",
    version: "4",
    reviewInDays: 200,
    regulationRefs: ["SI 2005/1541"],
    steps: [
      "Raise the alarm.",
      "Leave by the nearest exit.",
      "Report to the warden at the assembly point.",
    ],
  },
  {
    title: "Spill response",
    category: "Emergency",
    version: "2",
    reviewInDays: -12,
    regulationRefs: ["SI 2002/2677"],
    steps: [
      "Keep people away.",
      "Read the safety data sheet.",
      "Cover the drains, then soak up the spill.",
    ],
  },
  {
    title: "Lock-out and tag-out",
    category: "Procedures",
    version: "3.1",
    reviewInDays: 90,
    regulationRefs: ["29 CFR 1910.147"],
    steps: [
      "Shut the machine down.",
      "Isolate it and fit your own lock.",
      "Release stored energy, then try to start it.",
    ],
  },
  {
    title: "Forklift site rules",
    category: "Procedures",
    version: "5",
    reviewInDays: 150,
    regulationRefs: [],
    steps: [
      "Do the pre-use check.",
      "Wear the seat belt.",
      "Stop and sound the horn at every door.",
    ],
  },
];
