import { useIsMutating, useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { mediaPath } from "../api/media.js";
import { LOCAL } from "../context/queryClient.js";
import { useServices } from "../context/ServicesContext.js";
import { useSession } from "../context/SessionContext.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { rememberPhotoTarget, toNewPhoto } from "../sync/camera.js";
import { findKeptFile } from "../sync/photoImages.js";
import { useTask } from "./useTask.js";

/** Where a photo is shown from: this phone, or else the server. `isMissing` if neither has it. */
export function usePhotoSource(photo) {
  const workspace = useWorkspace();
  const accessToken = useSession().session?.accessToken;
  const isReachable = useSelector((state) => state.sync.isReachable);
  const kept = useQuery({
    queryKey: [LOCAL, "photo", photo.id],
    queryFn: () => findKeptFile(workspace, photo.id),
  });

  if (photo.localUri) return { source: { uri: photo.localUri } };
  if (kept.data) return { source: { uri: workspace.files.uriOf(kept.data) } };
  if (kept.isPending || !photo.remoteKey) return { source: null, isMissing: !kept.isPending };
  return {
    // A download that failed is started again when this changes.
    attempt: String(isReachable),
    source: {
      uri: workspace.api.urlOf(mediaPath(photo.remoteKey)),
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: photo.remoteKey,
    },
  };
}

const ADDING_PHOTO = { mutationKey: ["addPhoto"] };

/** A photo takes a moment to resize. A form that was sent meanwhile would go without it. */
export const useIsAddingPhoto = () => useIsMutating(ADDING_PHOTO) > 0;

/** Run it with "camera" or "library". `target` names the form and question that ask, if any. */
export function usePhotoPicker({ target = null, onPicked }) {
  const { camera, alert, openSettings } = useServices();
  const workspace = useWorkspace();

  const offerLibrary = () =>
    new Promise((resolve) => {
      alert("The camera is not allowed", "You can choose a photo from your library instead.", [
        { text: "Cancel", style: "cancel", onPress: () => resolve(null) },
        { text: "Open Settings", onPress: () => resolve(openSettings().then(() => null)) },
        { text: "Choose from library", onPress: () => resolve(camera.choosePhoto()) },
      ]);
    });

  async function pick(source) {
    if (source === "library") return camera.choosePhoto();
    return (await camera.requestAccess()) ? camera.takePhoto() : offerLibrary();
  }

  async function add(source) {
    await rememberPhotoTarget(workspace, target);
    const picked = await pick(source);
    if (picked) await onPicked(toNewPhoto(workspace, picked));
  }
  return useTask("Could not add the photo", add, ADDING_PHOTO);
}
