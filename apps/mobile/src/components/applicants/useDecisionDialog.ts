import type { ApplicationState, DecisionStatus } from '@lucarne/contracts';
import { useState } from 'react';

export interface Decision {
  status: DecisionStatus;
  applications: ApplicationState[];
}

/** `decision` outlives `isOpen`, so that the dialog keeps its text while it fades out. */
export function useDecisionDialog() {
  const [decision, setDecision] = useState<Decision>({ status: 'in_review', applications: [] });
  const [isOpen, setIsOpen] = useState(false);

  function openDialog(nextDecision: Decision): void {
    setDecision(nextDecision);
    setIsOpen(true);
  }

  return { decision, isOpen, openDialog, closeDialog: () => setIsOpen(false) };
}
