import { html } from "../utils/html.js";
import { colors, tones } from "./theme.js";

export const PRINT_STYLES = html`<style>
  @page {
    margin: 16mm;
  }
  body {
    font:
      11pt/1.4 -apple-system,
      Roboto,
      sans-serif;
    color: ${colors.text};
  }
  header,
  footer,
  .missing {
    color: ${colors.muted};
    font-size: 9pt;
  }
  footer {
    margin-top: 20pt;
  }
  h1 {
    margin: 2pt 0 10pt;
    font-size: 20pt;
    color: ${colors.heading};
  }
  h2 {
    margin: 18pt 0 4pt;
    font-size: 13pt;
    color: ${colors.primary};
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    border-top: 1px solid ${colors.divider};
    break-inside: avoid;
  }
  th,
  td {
    padding: 5pt 8pt 5pt 0;
    text-align: left;
    vertical-align: top;
    overflow-wrap: break-word;
  }
  th {
    width: 40%;
    font-weight: normal;
    color: ${colors.muted};
  }
  p {
    margin: 0;
    white-space: pre-wrap;
  }
  .fail {
    display: block;
    color: ${tones.fail.color};
  }
  figure {
    position: relative;
    width: 80%;
    margin: 6pt 0;
    break-inside: avoid;
  }
  img {
    display: block;
    width: 100%;
  }
  svg {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  text {
    font-weight: bold;
    text-anchor: middle;
    paint-order: stroke;
  }
</style>`;
