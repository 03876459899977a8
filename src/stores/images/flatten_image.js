import {withTimeout} from 'es-toolkit/promise/withTimeout';
import {action, observable} from 'mobx';
import {createTaskQueue} from '../../utils/task_queue';

const FLATTENING_TIMEOUT_MS = 20_000;

const currentRequest = observable.box(null, {deep: false});
const setRequest = action(request => currentRequest.set(request));
const enqueueTask = createTaskQueue();

/** Observable: the `{image, resolve, reject}` that `ImageFlatteningHost` has to draw, or null. */
export const getFlatteningRequest = () => currentRequest.get();

/** Resolves to the URI of a temporary copy of `image` (`{uri, width, height}`) drawn on white. */
export function flattenImage(image) {
  const requestCapture = () =>
    new Promise((resolve, reject) => setRequest({image, resolve, reject}));
  return enqueueTask(() =>
    withTimeout(requestCapture, FLATTENING_TIMEOUT_MS).finally(() =>
      setRequest(null),
    ),
  );
}
