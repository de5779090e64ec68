import type { User } from '@learning/core/contract/people';
import type { Company } from '@learning/core/contract/system';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Account {
  /** Whose storage is open: the user's id, or a random one until they have registered. */
  ownerId: string;
  user: User | null;
}

export interface SignInProblem {
  tone: 'info' | 'danger';
  message: string;
}

interface SessionState {
  /** False until the device's storage has been read. */
  started: boolean;
  /** Null on a phone that has not been told the company's address. */
  server: string | null;
  company: Company | null;
  account: Account | null;
  problem: SignInProblem | null;
}

const initialState: SessionState = {
  started: false,
  server: null,
  company: null,
  account: null,
  problem: null,
};

const EXPIRED: SignInProblem = {
  tone: 'info',
  message: 'Your sign-in has ended. Sign in again to continue where you were.',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    started(state) {
      state.started = true;
    },
    serverChosen(state, { payload }: PayloadAction<Pick<SessionState, 'server' | 'company'>>) {
      return { ...state, ...payload };
    },
    signInProblemChanged(state, { payload }: PayloadAction<SignInProblem | null>) {
      state.problem = payload;
    },
    accountChanged(state, { payload }: PayloadAction<Account>) {
      state.account = payload;
      state.problem = null;
    },
    /** `expired` is a 401, as opposed to the person's own choice. */
    signedOut(state, { payload }: PayloadAction<{ userId: string; expired: boolean }>) {
      state.account = null;
      state.problem = payload.expired ? EXPIRED : null;
    },
  },
  selectors: {
    selectUser: state => state.account?.user ?? null,
  },
});

export const { started, serverChosen, signInProblemChanged, accountChanged, signedOut } =
  sessionSlice.actions;
export const { selectUser } = sessionSlice.selectors;
