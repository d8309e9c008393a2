import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../actions';
import type { Credentials, SignOutReason } from '../types';

interface AuthState {
    credentials: Credentials | null;
    signOutReason: SignOutReason | null;
}

const initialState: AuthState = { credentials: null, signOutReason: null };

export const authSlice = createSlice({
    name: 'auth',
    initialState,
    reducers: {},
    extraReducers: (builder) => {
        builder
            .addCase(signedIn, (_state, { payload }) => ({ credentials: payload.credentials, signOutReason: null }))
            .addCase(signedOut, (_state, { payload }) => ({ credentials: null, signOutReason: payload }));
    },
});
