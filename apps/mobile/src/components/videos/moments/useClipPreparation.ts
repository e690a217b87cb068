import type { VideoCutter } from '@lucarne/cutter';
import floor from 'lodash/floor';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { prepareClip } from '@/services/videos/drafts/videoDraftActions';
import { useAppDispatch } from '@/store/hooks';

/** Cuts the draft's moments, then opens the details form. Leaving the screen cancels it. */
export function useClipPreparation(cutter: VideoCutter | undefined) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startPreparation(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    toast.hideToast();
    setProgress(0);
    try {
      await dispatch(
        prepareClip({ cutter, signal, onProgress: (ratio) => setProgress(floor(ratio, 2)) }),
      );
      if (!signal.aborted) navigation.navigate('NewVideo');
    } catch {
      if (!signal.aborted) toast.showError(t('moments.cutFailed'));
    }
    controllerRef.current = null;
    setProgress(undefined);
  }

  return { progress, startPreparation, cancelPreparation: () => controllerRef.current?.abort() };
}
