import { ROLES } from "./accounts.js";

const RANKS = Object.keys(ROLES);

export const hasRole = (user, role) => RANKS.indexOf(user.role) >= RANKS.indexOf(role);

export const maySeeConfidential = (user) => hasRole(user, "manager");

export function maySeeForm(user, form) {
  if (form.authorId === user.id) return true;
  return form.confidential ? maySeeConfidential(user) : hasRole(user, "supervisor");
}

/** Signing off, returning and acknowledging: nobody does these to their own form. */
export const mayReviewForm = (user, form) => form.authorId !== user.id && maySeeForm(user, form);

/** The sites that a user's alerts and queue keep to, or null for all of them. */
export function watchedSiteIds(user) {
  return user.role === "supervisor" && user.siteIds.length > 0 ? user.siteIds : null;
}

export function isAlertedTo(user, form) {
  if (hasRole(user, "manager")) return true;
  if (user.role !== "supervisor" || form.confidential) return false;
  return watchedSiteIds(user)?.includes(form.siteId) ?? true;
}

export function maySeeAction(user, action) {
  if (!action.confidential || maySeeConfidential(user)) return true;
  return action.assigneeId === user.id || action.assignerId === user.id;
}

/** Verifying, reopening, and changing the assignee or the due date. */
export function mayOverseeAction(user, action) {
  if (action.assignerId === user.id) return true;
  return hasRole(user, "supervisor") && maySeeAction(user, action);
}
