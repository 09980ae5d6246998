import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

/** What this installation remembers between launches. A new field needs a default. */
export const preferencesSchema = z.object({
  /** Null for the build's default server. */
  serverUrl: z.string().nullable().default(null),
  homeId: z.string().nullable().default(null),
  /** The server's time minus the phone's. */
  clockOffsetMs: z.number().default(0),
  flags: z.record(z.string(), z.boolean()).default({}),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
    flagChanged(state, { payload }: PayloadAction<{ name: string; value: boolean }>) {
      state.flags[payload.name] = payload.value;
    },
  },
});

export const { preferencesChanged, flagChanged } = preferencesSlice.actions;

export function getServerTimeMs(state: { preferences: Preferences }): number {
  return Date.now() + state.preferences.clockOffsetMs;
}
