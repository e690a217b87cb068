import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import type { ProfileFields } from './profileFields';

export interface DraftRefusal {
  detail?: string;
  fieldErrors?: Record<string, string>;
}

export interface ProfileDraft {
  /** Increases with each edit, so that the response to an earlier edit cannot settle a later one. */
  revision: number;
  fields: ProfileFields;
  /** A stored file that replaces the photo. Until it is uploaded, `fields.photoId` is null. */
  photoPath: string | null;
  /** The `updatedAt` of the server version that this draft may overwrite. */
  baseUpdatedAt: string;
  /** The bodies already sent. After a lost response, the server can hold any of them. */
  sentFields: ProfileFields[];
  /** Only a `queued` draft is sent; the others wait for the player. */
  status: 'queued' | 'conflict' | 'refused';
  refusal: DraftRefusal | null;
}

interface ProfileDraftState {
  draft: ProfileDraft | null;
  /** The `updatedAt` of the last version that this phone is known to have saved. */
  lastSavedUpdatedAt: string | null;
}

type DraftEdit = Pick<ProfileDraft, 'fields' | 'photoPath' | 'baseUpdatedAt'>;

const initialState: ProfileDraftState = { draft: null, lastSavedUpdatedAt: null };

export const profileDraftSlice = createSlice({
  name: 'profileDraft',
  initialState,
  reducers: {
    draftEdited(state, { payload: edit }: PayloadAction<DraftEdit>) {
      state.draft = {
        ...edit,
        revision: (state.draft?.revision ?? 0) + 1,
        baseUpdatedAt: state.draft?.baseUpdatedAt ?? edit.baseUpdatedAt,
        sentFields: state.draft?.sentFields ?? [],
        status: 'queued',
        refusal: null,
      };
    },
    draftPhotoIdChanged(
      { draft },
      { payload }: PayloadAction<{ photoPath: string; photoId: string | null }>,
    ) {
      if (draft?.photoPath === payload.photoPath) draft.fields.photoId = payload.photoId;
    },
    draftSent({ draft }, { payload: fields }: PayloadAction<ProfileFields>) {
      if (draft && !isEqual(draft.sentFields.at(-1), fields)) draft.sentFields.push(fields);
    },
    draftAccepted(state, { payload }: PayloadAction<{ revision: number; updatedAt: string }>) {
      state.lastSavedUpdatedAt = payload.updatedAt;
      if (state.draft?.revision === payload.revision) state.draft = null;
      if (state.draft === null) return;
      state.draft.baseUpdatedAt = payload.updatedAt;
      state.draft.sentFields = [];
    },
    draftRefused({ draft }, { payload }: PayloadAction<{ revision: number } & DraftRefusal>) {
      if (draft?.revision !== payload.revision) return;
      draft.status = 'refused';
      draft.refusal = { detail: payload.detail, fieldErrors: payload.fieldErrors };
    },
    draftConflicted({ draft }) {
      if (draft) draft.status = 'conflict';
    },
    draftRebased({ draft }, { payload: baseUpdatedAt }: PayloadAction<string>) {
      if (draft === null) return;
      draft.baseUpdatedAt = baseUpdatedAt;
      draft.sentFields = [];
      draft.status = 'queued';
    },
    draftDiscarded(state) {
      state.draft = null;
    },
  },
  selectors: {
    selectProfileDraft: (state) => state.draft,
    selectHasProfileDraft: (state) => state.draft !== null,
  },
});

export const {
  draftEdited,
  draftPhotoIdChanged,
  draftSent,
  draftAccepted,
  draftRefused,
  draftConflicted,
  draftRebased,
  draftDiscarded,
} = profileDraftSlice.actions;
export const { selectProfileDraft, selectHasProfileDraft } = profileDraftSlice.selectors;
