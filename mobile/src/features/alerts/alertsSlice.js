import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { alertsApi } from './alertsApi';

export const registerForPush = createAsyncThunk('alerts/registerForPush', async (push, { dispatch }) => {
  const token = await push.registerToken();
  if (!token) return 'refused';
  await dispatch(alertsApi.endpoints.savePushToken.initiate(token, { track: false })).unwrap();
  return 'registered';
});

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { pushStatus: 'unregistered' },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(registerForPush.fulfilled, (state, { payload }) => {
      state.pushStatus = payload;
    }),
  selectors: { selectPushStatus: (state) => state.pushStatus },
});

export const { selectPushStatus } = alertsSlice.selectors;
