import type { InboxNotification } from '@lucarne/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';
import { z } from 'zod';

const MAX_ID_COUNT = 100;

export const seenNotificationsSchema = z.object({
  /** False from sign-in until the first successful poll. */
  hasPolled: z.boolean(),
  /** Server time. Older notifications are never new, even when `ids` does not have them. */
  latestTimeMs: z.number(),
  ids: z.array(z.string()),
});
type SeenNotificationsState = z.output<typeof seenNotificationsSchema>;

const initialState: SeenNotificationsState = { hasPolled: false, latestTimeMs: 0, ids: [] };

/** The notifications that polling has already handled on this phone. */
export const seenNotificationsSlice = createSlice({
  name: 'seenNotifications',
  initialState,
  reducers: {
    notificationsSeen: (state, { payload }: PayloadAction<InboxNotification[]>) => ({
      hasPolled: true,
      latestTimeMs: Math.max(
        state.latestTimeMs,
        ...payload.map(({ createdAt }) => Date.parse(createdAt)),
      ),
      ids: uniq([...payload.map(({ id }) => id), ...state.ids]).slice(0, MAX_ID_COUNT),
    }),
  },
  selectors: {
    selectIsNewNotification: (state, { id, createdAt }: InboxNotification) =>
      !state.ids.includes(id) && Date.parse(createdAt) >= state.latestTimeMs,
  },
});

export const { notificationsSeen } = seenNotificationsSlice.actions;
export const { selectIsNewNotification } = seenNotificationsSlice.selectors;
