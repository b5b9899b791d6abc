import { check, critical } from "./questions.js";

export const forkliftCheck = {
  name: "Forklift pre-use check",
  kind: "inspection",
  scored: true,
  passMark: 90,
  regulationRefs: ["29 CFR 1910.178", "SI 1998/2306"],
  questions: [
    { text: "Which truck is this? Give its fleet number.", type: "text", required: true },
    { text: "What does the hour meter read?", type: "number" },
    check(6, "Are the tyres and wheels sound, with every wheel nut in place?"),
    critical("Are the forks free of cracks and bends, with their locking pins in place?"),
    critical("Are the mast and lift chains undamaged and evenly tensioned?"),
    check(7, "Is the truck free of hydraulic, oil and fuel leaks?"),
    check(6, "Is the battery or gas cylinder secure, with sound connections?"),
    check(6, "Are the overhead guard and load backrest secure?"),
    check(3, "Can you read the capacity plate?"),
    check(8, "Does the seat belt latch and retract?"),
    check(6, "Do the horn, lights and reversing alarm work?"),
    critical("Do the foot brake and the parking brake both hold?"),
    critical("Does the steering turn smoothly, without too much play?"),
    check(7, "Do lift, lower and tilt work smoothly through their whole range?"),
    { text: "Photograph any damage that you found.", type: "photo" },
  ],
};
