import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// Android takes its margins from the page's CSS, and iOS from here.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export const sharing = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    const named = new File(Paths.cache, fileName);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  shareCsv: (uri) =>
    shareAsync(uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" }),
};
