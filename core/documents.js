import { z } from "zod";
import { calendarDate, id, regulationRefs, requiredText } from "./fields.js";

export const documentSchema = z.object({
  id,
  title: requiredText("Enter the title."),
  category: requiredText("Enter a category.", 60),
  version: requiredText("Enter the version.", 30),
  reviewDate: calendarDate("Choose a review date."),
  regulationRefs,
});

export const documentReferencesSchema = z.object({ regulationRefs });

export const isPastReview = (document, today) => document.reviewDate < today;
