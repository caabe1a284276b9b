import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { OutboxEntry } from "./outbox-types";

const initialState: { entries: OutboxEntry[] } = { entries: [] };

/** The signed-in user's entries for screens, oldest first and without the transient ones. */
export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    outboxChanged: (_state, { payload: entries }: PayloadAction<OutboxEntry[]>) => ({ entries }),
  },
});

export const { outboxChanged } = outboxSlice.actions;
