import { type ApplicationState, MAX_BULK_DECISION_SIZE } from '@lucarne/contracts';
import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useShowError } from '@/components/form/useShowError';
import { applicantsApi } from '@/services/applicants/applicantsApi';
import { useAppDispatch } from '@/store/hooks';
import type { ApplicantParams } from '@/utils/searchFilters';

export type ApplicantSelection = ReturnType<typeof useApplicantSelection>;

/** The selection mode of the list of `params`. Call `clearSelection` when `params` changes. */
export function useApplicantSelection(params: ApplicantParams) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  // Null outside the selection mode.
  const [applications, setApplications] = useState<ApplicationState[] | null>(null);
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const isSelecting = applications !== null;

  // Android's back button leaves the selection mode before it leaves the screen.
  usePreventRemove(isSelecting, () => setApplications(null));

  const toggleApplication = useCallback((application: ApplicationState) => {
    setApplications((selected) => {
      if (selected === null) return [application];
      const others = selected.filter(({ id }) => id !== application.id);
      if (others.length < selected.length) return others;
      return [...selected, application].slice(0, MAX_BULK_DECISION_SIZE);
    });
  }, []);

  /** Includes the applicants on pages that are not loaded. */
  async function selectAll(): Promise<void> {
    setIsSelectingAll(true);
    const { listApplicantStates } = applicantsApi.endpoints;
    const result = await dispatch(
      listApplicantStates.initiate(params, { subscribe: false, forceRefetch: true }),
    );
    setIsSelectingAll(false);
    if (!result.isSuccess) return showError(result.error);
    // The response is obsolete when the selection or the list changed during the request.
    setApplications((selected) => (selected === applications ? result.data.items : selected));
  }

  return {
    isSelecting,
    isSelectingAll,
    applications: applications ?? [],
    toggleApplication,
    selectAll,
    startSelection: () => setApplications([]),
    clearSelection: () => setApplications((selected) => selected && []),
    endSelection: () => setApplications(null),
  };
}
