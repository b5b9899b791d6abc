import { z } from "zod";
import { hasDuplicates, id, listOf, optionalText, orNull } from "./fields.js";
import { LIMITS } from "./limits.js";

const FEWEST_POINTS = { arrow: 2, circle: 2, freehand: 1, text: 1 };

const FRACTION_MESSAGE = "A point is a fraction of the photo, from 0 to 1.";
const fraction = z.number(FRACTION_MESSAGE).min(0, FRACTION_MESSAGE).max(1, FRACTION_MESSAGE);

// An arrow runs from its first point to its second. A circle has its centre, then a point on its
// edge. A label has the point that it is centred on.
const annotation = z
  .object({
    shape: z.enum(Object.keys(FEWEST_POINTS)),
    points: listOf(z.object({ x: fraction, y: fraction }), {
      limit: LIMITS.pointsPerShape,
      noun: "points",
    }),
    color: z.enum(["red", "yellow"]),
    text: optionalText(LIMITS.labelCharacters),
  })
  .refine(({ shape, points }) => points.length >= FEWEST_POINTS[shape], {
    path: ["points"],
    error: "This shape has too few points.",
  });

const photo = z.object({
  id,
  parentType: z.enum(["form", "answer", "action"]),
  parentId: id,
  width: orNull(z.int().positive()),
  height: orNull(z.int().positive()),
  annotations: listOf(annotation, { limit: LIMITS.shapesPerPhoto, noun: "shapes" }),
});

export const photoList = (limit) =>
  listOf(photo, { limit, noun: "photos" }).refine(
    (photos) => !hasDuplicates(photos.map((each) => each?.id)),
    "Two photos have the same id.",
  );

export const photosOf = (photos, parentId) => photos.filter((each) => each.parentId === parentId);

export const countPhotosToCome = (photos) =>
  photos.filter((each) => each.uploadState === "pending").length;

/** The size that a photo is stored at. A small one is not enlarged. */
export function storedSize({ width, height }) {
  const scale = Math.min(1, LIMITS.photoEdgePixels / Math.max(width, height));
  const scaled = (pixels) => Math.max(1, Math.round(pixels * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A touch on a photo that is shown at `size`, as a point that holds at any other size. */
export function toFraction(touch, size) {
  const round = (value) => Math.round(Math.min(1, Math.max(0, value)) * 10_000) / 10_000;
  return { x: round(touch.x / size.width), y: round(touch.y / size.height) };
}

/** Keeps evenly spaced points of a long stroke, both ends among them. */
export function thinStroke(points) {
  const most = LIMITS.pointsPerShape;
  if (points.length <= most) return points;
  const spacing = (points.length - 1) / (most - 1);
  return Array.from({ length: most }, (_, index) => points[Math.round(index * spacing)]);
}
