import type { FieldValues, FormState } from 'react-hook-form';

import { useConfirmDiscard } from '@/components/ui/useConfirm';

/**
 * Returns the `onClose` of a modal that holds a form. It asks before edits are lost, and does
 * nothing during a submission, whose failure only the modal can show.
 */
export function useGuardedClose(
  { isDirty, isSubmitting }: Pick<FormState<FieldValues>, 'isDirty' | 'isSubmitting'>,
  onClose: () => void,
): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();

  return async () => {
    if (isSubmitting) return;
    if (!isDirty || (await confirmDiscard())) onClose();
  };
}
