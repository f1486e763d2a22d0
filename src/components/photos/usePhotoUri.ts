import { useEffect, useState } from 'react';
import { loadPhotoUri, type PhotoSize } from '../../offline/photoFiles';
import { useConnectionStore } from '../../store/connection';

/** Undefined while loading and null after a failure, which is retried when the phone reconnects. */
export function usePhotoUri(photoKey: string, size: PhotoSize): string | null | undefined {
  const isConnected = useConnectionStore(state => state.status === 'connected');
  const [result, setResult] = useState<{ photoKey: string; uri: string | null }>();
  useEffect(() => {
    let isCurrent = true;
    void loadPhotoUri(photoKey, size)
      .catch(() => null)
      .then(uri => isCurrent && setResult({ photoKey, uri }));
    return () => {
      isCurrent = false;
    };
  }, [photoKey, size, isConnected]);
  return result?.photoKey === photoKey ? result.uri : undefined;
}
