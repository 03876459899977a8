import {useEffect, useEffectEvent, useState} from 'react';

const hasFiles = event => event.dataTransfer.types.includes('Files');

/**
 * Office apps put a picture of copied text beside that text, and the text is what the user means.
 * File managers and browsers add only the name or URL of a copied image.
 */
function isFilePaste(clipboardData) {
  const text = clipboardData.getData('text/plain').trim();
  const [file] = clipboardData.files;
  return (
    file !== undefined &&
    (text === '' || text.includes(file.name) || /^\w+:\/\/\S+$/.test(text))
  );
}

/**
 * While `isEnabled`, calls `onFiles(files)` for files pasted or dropped anywhere in the page.
 * Returns whether files are being dragged over it.
 */
export function useImageDrop({isEnabled, onFiles}) {
  const [dragDepth, setDragDepth] = useState(0);
  const receiveFiles = useEffectEvent((event, {files}) => {
    event.preventDefault();
    event.stopPropagation();
    onFiles([...files]);
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const controller = new AbortController();
    const options = {capture: true, signal: controller.signal};
    const dragListeners = {
      dragenter: () => setDragDepth(depth => depth + 1),
      dragleave: () => setDragDepth(depth => Math.max(0, depth - 1)),
      dragover: event => event.preventDefault(),
      drop(event) {
        setDragDepth(0);
        receiveFiles(event, event.dataTransfer);
      },
    };
    for (const [type, listener] of Object.entries(dragListeners)) {
      window.addEventListener(
        type,
        event => hasFiles(event) && listener(event),
        options,
      );
    }
    window.addEventListener(
      'paste',
      event =>
        isFilePaste(event.clipboardData) &&
        receiveFiles(event, event.clipboardData),
      options,
    );
    return () => controller.abort();
  }, [isEnabled]);

  return isEnabled && dragDepth > 0;
}
