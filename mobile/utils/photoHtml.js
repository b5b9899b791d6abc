import { INKS, LABEL_HALOS, LINE_WIDTH, pathOf, placeLabel, sheetFor } from "./annotations.js";
import { html } from "./html.js";

function shapeHtml(annotation, sheet) {
  const ink = INKS[annotation.color];
  if (annotation.shape !== "text") {
    return html`<path d="${pathOf(annotation, sheet)}" stroke="${ink}" fill="none" />`;
  }
  const { x, y, fontSize } = placeLabel(annotation, sheet);
  const halo = LABEL_HALOS[annotation.color];
  return html`<text x="${x}" y="${y}" font-size="${fontSize}" fill="${ink}" stroke="${halo}">
    ${annotation.text}
  </text>`;
}

/** `images` maps photo ids to data addresses. A photo that could not be had is said to be missing. */
export function photosHtml(photos, images) {
  return photos.map((photo) => {
    if (!images[photo.id]) return html`<figure class="missing">A photo is not available.</figure>`;
    const sheet = sheetFor(photo);
    return html`<figure>
      <img src="${images[photo.id]}" />
      <svg
        viewBox="0 0 ${sheet.width} ${sheet.height}"
        preserveAspectRatio="none"
        stroke-width="${LINE_WIDTH}"
      >
        ${photo.annotations.map((annotation) => shapeHtml(annotation, sheet))}
      </svg>
    </figure>`;
  });
}
