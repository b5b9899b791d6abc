import { z } from "zod";
import { oneOf, optionalText, requiredText } from "./fields.js";
import { LIMITS } from "./limits.js";

export const REGULATORS = {
  none: "None",
  us_osha: "US federal OSHA",
  california: "California (Cal/OSHA)",
  great_britain: "Great Britain (RIDDOR)",
};

// Numbers copied from a phone's contacts carry invisible direction marks.
const phoneNumber = optionalText(40)
  .transform((text) => text.replace(/[\u200E\u200F\u202A-\u202E]/g, "").trim())
  .refine(
    (text) => text === "" || /^\+?\d{3,}$/.test(diallable(text)),
    "Enter a phone number in digits, such as +44 20 7946 0000.",
  );

/** A phone number as a dialler takes it. The "(0)" after a country code is not dialled. */
export function diallable(number) {
  const dialled = number.startsWith("+") ? number.replace("(0)", "") : number;
  return dialled.replace(/[\s().\u2010-\u2013/-]/g, "");
}

const siteFields = z.object(
  {
    name: requiredText("Enter the site's name."),
    address: optionalText(300),
    emergencyName: optionalText(LIMITS.nameCharacters),
    emergencyPhone: phoneNumber,
    regulator: oneOf(REGULATORS),
  },
  "Give the site's name and address.",
);

export const siteSchema = siteFields.extend({ regulator: oneOf(REGULATORS).default("none") });

export const siteChangeSchema = siteFields.extend({ active: z.boolean() }).partial();
