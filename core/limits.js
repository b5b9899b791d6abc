export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  nameCharacters: 120,
  questionCharacters: 500,
  noteCharacters: 2000,
  labelCharacters: 60,
  questionsPerTemplate: 500,
  optionsPerQuestion: 50,
  regulationsPerRecord: 20,
  peoplePerReport: 50,
  photosPerForm: 10,
  photosPerAction: 5,
  shapesPerPhoto: 200,
  pointsPerShape: 200,
  photoEdgePixels: 1600,
  photoBytes: 5 * MEGABYTE,
  documentBytes: 50 * MEGABYTE,
  rowsPerPage: 200,
  // Holds a form that reaches every limit above at once, in four-byte characters.
  requestBytes: 20 * MEGABYTE,
};
