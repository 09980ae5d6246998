import type { LivePower } from '@home-energy/core/api/live';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userChanged } from './session-slice.ts';

const initialState: Record<string, LivePower> = {};

/** The latest report by home id. It is outside the query cache, so that it redraws no list. */
export const powerSlice = createSlice({
  name: 'power',
  initialState,
  reducers: {
    powerReported(state, { payload }: PayloadAction<{ homeId: string; power: LivePower }>) {
      state[payload.homeId] = payload.power;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state, { payload: user }) => (user ? state : initialState)),
});

export const { powerReported } = powerSlice.actions;
