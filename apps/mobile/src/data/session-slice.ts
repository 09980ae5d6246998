import type { User } from '@home-energy/core/api/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  isRestored: boolean;
  user: User | null;
}

const initialState: SessionState = { isRestored: false, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged: (_state, { payload: user }: PayloadAction<User | null>) => ({
      isRestored: true,
      user,
    }),
  },
});

export const { userChanged } = sessionSlice.actions;
