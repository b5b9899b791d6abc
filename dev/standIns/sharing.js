function download(href, fileName) {
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
}

/** A browser cannot print to a file, so it downloads the page that the PDF would be made from. */
export const sharing = {
  sharePdf: async ({ html, fileName }) =>
    download(URL.createObjectURL(new Blob([html], { type: "text/html" })), `${fileName}.html`),
  shareCsv: async (uri) => download(uri, "handrail-records.csv"),
};
