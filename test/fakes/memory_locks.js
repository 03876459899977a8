import {memoize, pull} from 'es-toolkit';

/** Creates the `syncLock` service that the app instances of one device share. */
export function createMemoryLocks() {
  // The `onChange` callbacks by lock name; the first belongs to the holder.
  const getQueue = memoize(_name => []);

  function updateQueue(name, applyUpdate) {
    const queue = getQueue(name);
    const [previousHolder] = queue;
    applyUpdate(queue);
    if (queue[0] !== previousHolder) {
      previousHolder?.(false);
      queue[0]?.(true);
    }
  }

  function requestLock(name, onChange) {
    updateQueue(name, queue => queue.push(onChange));
    return {
      steal: async () =>
        updateQueue(
          name,
          queue =>
            queue.includes(onChange) &&
            pull(queue, [onChange]).unshift(onChange),
        ),
      release: () => updateQueue(name, queue => pull(queue, [onChange])),
    };
  }

  return {requestLock};
}
