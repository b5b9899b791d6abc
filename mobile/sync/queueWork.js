// How everything but forms gets into the outbox.
import { ACTION_STATUSES } from "@handrail/core/actions.js";
import { FOLLOW_UP_TYPES } from "@handrail/core/followUps.js";
import { markNoticesRead } from "../database/notices.js";
import { addItem } from "../database/outbox.js";
import { addUpload } from "../database/uploads.js";

/** Copies a photo out of the cache, which the OS may empty. Gives its lasting, relative name. */
export async function keepPhotoFile({ files }, { id, localUri }) {
  const fileName = `photo-${id}.jpg`;
  await files.keep(localUri, fileName);
  return fileName;
}

async function queueWithPhotos(workspace, { payload, ...item }) {
  const uploads = [];
  for (const photo of payload.photos) {
    uploads.push({
      id: photo.id,
      recordId: item.entityId,
      fileName: await keepPhotoFile(workspace, photo),
    });
  }
  const photos = payload.photos.map(({ localUri, ...photo }) => ({
    ...photo,
    parentType: "action",
    parentId: item.entityId,
  }));

  await workspace.commit(async (tx) => {
    await addItem(tx, { ...item, id: workspace.newId(), payload: { ...payload, photos } });
    for (const upload of uploads) await addUpload(tx, upload);
  });
}

export function raiseAction(workspace, details) {
  return queueWithPhotos(workspace, {
    entity: "action",
    entityId: workspace.newId(),
    label: `Action: ${details.title}`,
    payload: { ...details, createdAt: workspace.clock.now() },
  });
}

export function moveAction(workspace, action, move) {
  return queueWithPhotos(workspace, {
    entity: "actionEvent",
    entityId: action.id,
    label: `${ACTION_STATUSES[move.toStatus]}: ${action.title}`,
    payload: { ...move, at: workspace.clock.now() },
  });
}

export function addFollowUp({ commit, clock, newId }, form, entry) {
  return commit((tx) =>
    addItem(tx, {
      id: newId(),
      entity: "followUp",
      entityId: form.id,
      label: `${FOLLOW_UP_TYPES[entry.type].label}: ${form.templateName}`,
      payload: { ...entry, at: clock.now() },
    }),
  );
}

export function readNotices({ commit, newId }, ids) {
  const id = newId();
  return commit(async (tx) => {
    await markNoticesRead(tx, ids);
    await addItem(tx, {
      id,
      entity: "readNotices",
      entityId: id,
      label: "Notices that you have read",
      isQuiet: true,
      payload: { ids },
    });
  });
}
