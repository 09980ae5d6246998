import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { userChanged } from './session-slice.ts';

// Both are presumed true until an attempt fails, so that a launch shows no offline state.
const initialState = { isApiReachable: true, isSocketReachable: true };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    apiReachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isApiReachable = payload;
    },
    socketReachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSocketReachable = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(userChanged, (state, { payload: user }) => (user ? state : initialState)),
  selectors: {
    selectIsOnline: (state) => state.isApiReachable && state.isSocketReachable,
  },
});

export const { apiReachabilityChanged, socketReachabilityChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
