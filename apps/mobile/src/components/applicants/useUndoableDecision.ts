import type { Application, DecisionStatus } from '@lucarne/contracts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { decisionWrite } from '@/services/applicants/decisionWrite';
import { useAppStore } from '@/store/hooks';

export const UNDO_DELAY_MS = 5000;

/** Returns a function that queues a decision. It is sent after the delay, or on leaving the screen. */
export function useUndoableDecision(onUndo: (applicationId: string) => void) {
  const { t } = useTranslation();
  const store = useAppStore();
  const toast = useToast();
  const { hideToast } = toast;

  useFocusEffect(
    useCallback(
      () => () => {
        store.dispatch(decisionWrite.endDelays());
        hideToast();
      },
      [hideToast, store],
    ),
  );

  return (
    { id, opportunityId, player }: Application,
    status: DecisionStatus,
    note: string | null,
  ): void => {
    const playerName = player?.displayName ?? t('applicants.detailTitle');
    const decision = { id, opportunityId, playerName, status, note };
    const earlierDecision = decisionWrite.selectEntry(store.getState(), id)?.payload;

    function undoDecision(): void {
      const notBeforeMs = decisionWrite.selectEntry(store.getState(), id)?.notBeforeMs ?? 0;
      if (notBeforeMs <= Date.now()) return toast.showInfo(t('applicants.undoTooLate'));
      void store.dispatch(
        earlierDecision ? decisionWrite.enqueue(earlierDecision) : decisionWrite.removeEntry(id),
      );
      onUndo(id);
    }

    void store.dispatch(decisionWrite.enqueue(decision, { delayMs: UNDO_DELAY_MS }));
    toast.showSuccess(decisionWrite.definition.getLabel(decision), {
      action: { label: t('common.actions.undo'), onPress: undoDecision },
      durationMs: UNDO_DELAY_MS,
    });
  };
}
