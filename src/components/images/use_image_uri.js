import {useEffect, useState} from 'react';
import {useStore} from '../store_context';

/**
 * Returns the URI of the file of `image`: undefined while it loads, and null if the file is not
 * on this device.
 */
export function useImageUri({localPath}) {
  const {imageFiles} = useStore().repository;
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (localPath) {
      imageFiles
        .getImageUri(localPath)
        .catch(() => null)
        .then(uri => isCurrent && setResult({localPath, uri}));
    }
    return () => {
      isCurrent = false;
    };
  }, [imageFiles, localPath]);

  if (!localPath) {
    return null;
  }
  return result?.localPath === localPath ? result.uri : undefined;
}
