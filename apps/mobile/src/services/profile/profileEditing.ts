import type { PlayerProfile } from '@lucarne/contracts';
import compact from 'lodash/compact';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import type { OutboxEntry } from '@/services/offline/outboxSlice';
import type { AppThunk } from '@/store/AppThunk';
import type { RootState } from '@/store/RootState';

import { photoSelected, profileInputCleared } from './profileInputSlice';
import {
  type Conflict,
  getEditKey,
  listEdits,
  pickProfileValues,
  type ProfileValues,
} from './profileMerge';
import {
  PROFILE_KEY,
  profileEditWrite,
  profileRestrictionWrite,
  replaceQueuedEdits,
  RESTRICTIONS,
  selectProfileEdit,
} from './profileWrites';

/** The unsent write to tell the player about. A restriction is sent first. */
export function selectUnsentProfileWrite(state: RootState): OutboxEntry | undefined {
  return profileRestrictionWrite.selectEntry(state, PROFILE_KEY) ?? selectProfileEdit(state);
}

/** `temporaryUri` replaces the photo at the next save. Null removes the photo. */
export function changePhoto(temporaryUri: string | null): AppThunk {
  return async (dispatch, getState, { device: { uploadFiles } }) => {
    const photoPath = temporaryUri && (await uploadFiles.storeFile(temporaryUri));
    const previousPath = getState().profileInput.photoPath;
    dispatch(photoSelected(photoPath));
    if (previousPath) await uploadFiles.deleteFile(previousPath);
  };
}

export function discardProfileInput(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const { photoPath } = getState().profileInput;
    dispatch(profileInputCleared());
    if (photoPath) await device.uploadFiles.deleteFile(photoPath);
  };
}

export function discardUnsentProfileWrites(): AppThunk {
  return async (dispatch) => {
    await dispatch(profileEditWrite.removeEntry(PROFILE_KEY));
    await dispatch(profileRestrictionWrite.removeEntry(PROFILE_KEY));
  };
}

/** It replaces any queued edit of the same fields, which would otherwise lift it again. */
function enqueueRestriction(restriction: Partial<typeof RESTRICTIONS>): AppThunk {
  return async (dispatch, getState) => {
    const edits = selectProfileEdit(getState())?.payload.edits ?? [];
    await Promise.all([
      dispatch(profileRestrictionWrite.enqueue(restriction)),
      dispatch(replaceQueuedEdits(edits.filter(({ name }) => !(name in restriction)))),
    ]);
  };
}

/** Moves the editor's input to the outbox. `profile` is the version that the editor shows. */
export function saveProfileInput(
  profile: PlayerProfile,
  formValues: Partial<ProfileValues>,
): AppThunk {
  return async (dispatch, getState) => {
    const { fields, photoPath } = getState().profileInput;
    const shownValues = pickProfileValues(profile);
    const values = { ...shownValues, ...formValues };
    // The form of an unsaved profile starts from proposed values, which the server does not have.
    const startValues = profile.isSaved
      ? { ...values, ...mapValues(fields, 'startValue') }
      : shownValues;
    const allEdits = listEdits(startValues, values);
    if (photoPath !== undefined) {
      allEdits.push({ name: 'photoId', value: null, baseValues: [profile.photoId] });
    }

    // The server refuses any change to an unsaved profile, which nobody can see.
    const restriction = pickBy(
      RESTRICTIONS,
      (value, name) =>
        profile.isSaved && allEdits.some((edit) => edit.name === name && edit.value === value),
    );
    const edits = allEdits.filter(({ name }) => !(name in restriction));

    // No await separates these actions, so one write to storage holds them all.
    dispatch(profileInputCleared());
    const writes = compact([
      !isEmpty(restriction) && enqueueRestriction(restriction),
      edits.length > 0
        ? profileEditWrite.enqueue({ edits, photoPath: photoPath ?? null })
        : profileEditWrite.retryEntry(PROFILE_KEY),
    ]);
    await Promise.all(writes.map((write) => dispatch(write)));
  };
}

/** Queues the `value` that the player chose for each conflict, unless the server already has it. */
export function resolveConflicts(choices: (Conflict & { value: unknown })[]): AppThunk {
  return async (dispatch, getState) => {
    const edits = selectProfileEdit(getState())?.payload.edits ?? [];
    const resolvedEdits = edits.flatMap((edit) => {
      const choice = choices.find((conflict) => getEditKey(conflict.edit) === getEditKey(edit));
      if (choice === undefined) return edit;
      const { value, savedValue } = choice;
      return isEqual(value, savedValue) ? [] : { ...edit, value, baseValues: [savedValue] };
    });
    await Promise.all([
      dispatch(replaceQueuedEdits(resolvedEdits)),
      dispatch(profileEditWrite.retryEntry(PROFILE_KEY)),
    ]);
  };
}
