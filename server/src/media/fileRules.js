import { LIMITS } from "@handrail/core/limits.js";
import { hasRole } from "@handrail/core/permissions.js";
import { tooLarge, wrongFileType } from "../common/errors.js";

export const PHOTO = {
  noun: "photo",
  bytes: LIMITS.photoBytes,
  types: ["image/jpeg", "image/png", "image/webp"],
  typesInWords: "a JPEG, PNG or WebP image",
};

const DOCUMENT = {
  noun: "document",
  bytes: LIMITS.documentBytes,
  types: [...PHOTO.types, "application/pdf"],
  typesInWords: "a PDF, or a JPEG, PNG or WebP image",
};

/** Only managers upload documents, so anyone else's file has to be a photo. */
export const widestRuleFor = (user) => (hasRole(user, "manager") ? DOCUMENT : PHOTO);

export const overLimit = (rule) => tooLarge(rule.noun, rule.bytes);

export function enforce(rule, { contentType, size }) {
  if (size > rule.bytes) throw overLimit(rule);
  if (!rule.types.includes(contentType)) throw wrongFileType(rule.typesInWords);
}
