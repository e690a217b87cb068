import { type ApplicationState, MAX_BULK_DECISION_SIZE } from '@lucarne/contracts';
import { usePreventRemove } from '@react-navigation/native';
import findLastIndex from 'lodash/findLastIndex';
import { useCallback, useState } from 'react';

import { useShowError } from '@/components/form/useShowError';
import { applicantsApi } from '@/services/applicants/applicantsApi';
import { getPagedItems, type PagedData } from '@/services/http/pagedQuery';
import { useAppStore } from '@/store/hooks';
import type { ApplicantParams } from '@/utils/searchFilters';

export type ApplicantSelection = ReturnType<typeof useApplicantSelection>;

/**
 * `states` is current, and in the order of `list`. An applicant who belongs among the loaded rows
 * and is not one of them arrived later, so the club has not been shown them.
 */
function omitUnlistedStates(
  states: ApplicationState[],
  list: PagedData<ApplicationState> | undefined,
): ApplicationState[] {
  const loadedIds = new Set(getPagedItems(list).map(({ id }) => id));
  const lastLoadedIndex = list?.pages.at(-1)?.nextCursor
    ? findLastIndex(states, ({ id }) => loadedIds.has(id))
    : states.length;
  return states.filter(({ id }, index) => loadedIds.has(id) || index > lastLoadedIndex);
}

/** The selection mode of the list of `params`. Call `clearSelection` when `params` changes. */
export function useApplicantSelection(params: ApplicantParams) {
  const store = useAppStore();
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
    const { listApplicants, listApplicantStates } = applicantsApi.endpoints;
    const list = listApplicants.select(params)(store.getState()).data;
    const result = await store.dispatch(
      listApplicantStates.initiate(params, { subscribe: false, forceRefetch: true }),
    );
    setIsSelectingAll(false);
    if (!result.isSuccess) return showError(result.error);
    const states = omitUnlistedStates(result.data.items, list);
    if (states.length < result.data.items.length) {
      store.dispatch(applicantsApi.util.invalidateTags(['Application']));
    }
    // The response is obsolete when the selection or the list changed during the request.
    setApplications((selected) => (selected === applications ? states : selected));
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
