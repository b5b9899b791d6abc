// The geometry of annotations, shared by the screen and the PDF. Shapes are drawn on a sheet whose
// long edge is 1000 units, and the sheet is scaled with the photo.
export const INKS = { red: "#FF2D20", yellow: "#FFE000" };
export const LABEL_HALOS = { red: "#FFFFFF", yellow: "#000000" };
export const LINE_WIDTH = 10;

const LONG_EDGE = 1000;
const ARROW_HEAD = 48;
const LABEL_SIZE = 60;
const LETTER_WIDTH = 0.62;

export function sheetFor(photo) {
  const [width, height] = photo.width && photo.height ? [photo.width, photo.height] : [4, 3];
  const scale = LONG_EDGE / Math.max(width, height);
  return { width: width * scale, height: height * scale };
}

const onSheet = (sheet) => (point) => ({ x: point.x * sheet.width, y: point.y * sheet.height });
const at = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function arrow([tail, tip]) {
  const heading = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const barb = (turn) => ({
    x: tip.x - ARROW_HEAD * Math.cos(heading + turn),
    y: tip.y - ARROW_HEAD * Math.sin(heading + turn),
  });
  return `M${at(tail)} L${at(tip)} M${at(barb(0.5))} L${at(tip)} L${at(barb(-0.5))}`;
}

function circle([centre, edge]) {
  const radius = Math.hypot(edge.x - centre.x, edge.y - centre.y);
  const [left, right] = [-radius, radius].map((offset) =>
    at({ x: centre.x + offset, y: centre.y }),
  );
  const half = `A${at({ x: radius, y: radius })} 0 1 0`;
  return `M${left} ${half} ${right} ${half} ${left}`;
}

// The first point is repeated, so that a single tap leaves a dot.
const freehand = (points) => `M${at(points[0])} L${points.map(at).join(" L")}`;

const PATHS = { arrow, circle, freehand };

export const pathOf = ({ shape, points }, sheet) => PATHS[shape](points.map(onSheet(sheet)));

/** Where a label's baseline is centred, and its size. It is kept inside the photo. */
export function placeLabel({ points, text }, sheet) {
  const wanted = onSheet(sheet)(points[0]);
  const fontSize = Math.min(LABEL_SIZE, sheet.width / (text.length * LETTER_WIDTH));
  const halfWidth = (text.length * LETTER_WIDTH * fontSize) / 2;
  const within = (value, least, most) => Math.min(Math.max(value, least), most);
  return {
    x: within(wanted.x, halfWidth, sheet.width - halfWidth),
    y: within(wanted.y + fontSize / 3, fontSize, sheet.height - fontSize / 3),
    fontSize,
  };
}

export const describeAnnotations = (annotations) =>
  annotations.map(({ shape, text }) => (shape === "text" ? `label "${text}"` : shape)).join(", ");
