import { exportPath } from "../api/forms.js";
import { downloadFile } from "../api/media.js";
import { useDirectory } from "../context/DirectoryContext.js";
import { useServices } from "../context/ServicesContext.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { readPhotoImages } from "../sync/photoImages.js";
import { formHtml } from "../utils/formHtml.js";
import { useTask } from "./useTask.js";

export const EXPORT_FILE = "handrail-records.csv";

export function useSharePdf() {
  const { sharing } = useServices();
  const { organisation } = useDirectory();
  const workspace = useWorkspace();

  return useTask("Could not make the PDF", async (record) => {
    const { form } = record;
    const images = await readPhotoImages(workspace, form.photos);
    await sharing.sharePdf({
      html: formHtml({ ...record, organisation, images }),
      fileName: `handrail-${form.kind.replace("_", "-")}-${form.id.slice(0, 8)}.pdf`,
    });
  });
}

export function useShareCsv() {
  const { sharing } = useServices();
  const workspace = useWorkspace();

  return useTask("Could not export the records", async (filters) => {
    await downloadFile(workspace, { path: exportPath(filters), fileName: EXPORT_FILE });
    await sharing.shareCsv(workspace.files.uriOf(EXPORT_FILE));
  });
}
