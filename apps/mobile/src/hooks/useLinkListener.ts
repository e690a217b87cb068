import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '@/device/DeviceContext';

/** Calls `listener` with the URL that launched the app, and with each URL received later. */
export function useLinkListener(listener: (url: string) => void): void {
  const { links } = useDevice();
  const handleUrl = useEffectEvent(listener);

  useEffect(() => {
    void links.getInitialUrl().then((url) => {
      if (url !== null) handleUrl(url);
    });
    return links.subscribe((url) => handleUrl(url));
  }, [links]);
}
