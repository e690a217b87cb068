import type { Message } from '@lucarne/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface MessageOutboxState {
  /** Newest first. `sentAt` is the time of the first attempt, on the phone's clock. */
  messages: Message[];
}

const initialState: MessageOutboxState = { messages: [] };

/** The messages that the server has not acknowledged. */
export const messageOutboxSlice = createSlice({
  name: 'messageOutbox',
  initialState,
  reducers: {
    messageQueued(state, { payload: message }: PayloadAction<Message>) {
      state.messages.unshift(message);
    },
    messageDequeued(state, { payload: messageId }: PayloadAction<string>) {
      state.messages = state.messages.filter(({ id }) => id !== messageId);
    },
  },
  selectors: {
    selectUnsentMessages: (state) => state.messages,
    selectHasUnsentMessages: (state) => state.messages.length > 0,
  },
});

export const { messageQueued, messageDequeued } = messageOutboxSlice.actions;
export const { selectUnsentMessages, selectHasUnsentMessages } = messageOutboxSlice.selectors;
