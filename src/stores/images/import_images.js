import {MAX_IMAGES_PER_ENTRY} from '../../../common/limits';
import {formatCount} from '../../../common/plural';
import {createId} from '../../utils/ids';
import {compressImage} from './compress_image';

const LIMIT_MESSAGE = `An entry holds at most ${MAX_IMAGES_PER_ENTRY} images`;

function formatFailures({unreadableCount, unsavedCount, excessCount}) {
  return [
    unreadableCount > 0 &&
      `${formatCount(unreadableCount, 'file')} could not be read as ${unreadableCount === 1 ? 'an image' : 'images'}`,
    unsavedCount > 0 &&
      `${formatCount(unsavedCount, 'image')} could not be saved. Free some storage and try again`,
    excessCount > 0 &&
      `${LIMIT_MESSAGE}, so ${formatCount(excessCount, 'was', 'were')} left out`,
  ]
    .filter(Boolean)
    .join('. ');
}

/**
 * Converts and stores `sources` for an entry that has `existingCount` images, and resolves to their
 * records without `entryId`. A source that fails is reported in a toast and does not stop the rest.
 */
export async function importImages(store, sources, {existingCount = 0} = {}) {
  const {services, toasts} = store;
  const {imageFiles} = store.repository;
  const failures = {unreadableCount: 0, unsavedCount: 0, excessCount: 0};
  const records = [];
  let progressToast;

  for (const [index, source] of sources.entries()) {
    if (existingCount + records.length >= MAX_IMAGES_PER_ENTRY) {
      failures.excessCount = sources.length - index;
      break;
    }
    toasts.showToast(
      sources.length > 1
        ? `Adding image ${index + 1} of ${sources.length}…`
        : 'Adding image…',
    );
    progressToast = toasts.toast;
    let jpeg;
    try {
      jpeg = await compressImage(services.imagePicker, source);
      const id = createId();
      records.push({
        id,
        // Images are ordered by `createdAt`.
        createdAt: Math.max(Date.now(), (records.at(-1)?.createdAt ?? 0) + 1),
        width: jpeg.width,
        height: jpeg.height,
        bytes: jpeg.bytes.length,
        localPath: await imageFiles.writeImage(id, jpeg.bytes),
      });
    } catch {
      failures[jpeg ? 'unsavedCount' : 'unreadableCount']++;
    }
  }

  const message = formatFailures(failures);
  if (message) {
    toasts.showToast(message);
  } else if (toasts.toast === progressToast) {
    toasts.dismissToast();
  }
  return records;
}

/** Opens the photo library and imports the selection like `importImages`. Never rejects. */
export async function pickImages(store, {existingCount = 0} = {}) {
  const {imagePicker} = store.services;
  const {toasts} = store;
  const limit = MAX_IMAGES_PER_ENTRY - existingCount;
  if (limit <= 0) {
    toasts.showToast(LIMIT_MESSAGE);
    return [];
  }
  try {
    return await imagePicker.withPickedImages(
      sources => importImages(store, sources, {existingCount}),
      {limit},
    );
  } catch (error) {
    if (error.code === 'permission') {
      toasts.showToast('Allow access to your photos to attach images', {
        label: 'Settings',
        onPress: imagePicker.openPermissionSettings,
      });
    } else {
      toasts.showToast('Your photos could not be opened, try again');
    }
    return [];
  }
}
