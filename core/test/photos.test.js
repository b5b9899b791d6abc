import { expect, test } from "vitest";
import { storedSize, thinStroke, toFraction } from "../photos.js";

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])("a photo of %o is stored at %o", (size, stored) => {
  expect(storedSize(size)).toEqual(stored);
});

test.each([320, 390, 1024])("a touch is the same fraction on a photo shown %i wide", (width) => {
  expect(toFraction({ x: width / 4, y: width / 4 }, { width, height: width / 2 })).toEqual({
    x: 0.25,
    y: 0.5,
  });
});

test("a finger that slides off the photo stays on its edge", () => {
  expect(toFraction({ x: -20, y: 500 }, { width: 300, height: 200 })).toEqual({ x: 0, y: 1 });
});

test("a long stroke is thinned to 200 points between the same ends", () => {
  const thinned = thinStroke(Array.from({ length: 1000 }, (_, index) => index));
  expect([thinned.length, thinned[0], thinned.at(-1)]).toEqual([200, 0, 999]);
});
