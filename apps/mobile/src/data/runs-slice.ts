import type { Run } from '@home-energy/core/model/run';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userChanged } from './session-slice.ts';

const MAX_RUN_COUNT = 100;

const initialState: Run[] = [];

export function getLatestRunVersion(reportedRuns: readonly Run[], run: Run): Run {
  return reportedRuns.find(({ id, version }) => id === run.id && version > run.version) ?? run;
}

/** The runs that the socket reported last. Queries reload when a run ends, not for each step. */
export const runsSlice = createSlice({
  name: 'runs',
  initialState,
  reducers: {
    runReported(runs, { payload: run }: PayloadAction<Run>) {
      const otherRuns = runs.filter(({ id }) => id !== run.id);
      return [getLatestRunVersion(runs, run), ...otherRuns].slice(0, MAX_RUN_COUNT);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userChanged, (runs, { payload: user }) => (user ? runs : initialState)),
});

export const { runReported } = runsSlice.actions;
