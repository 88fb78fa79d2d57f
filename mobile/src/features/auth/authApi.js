import { api } from '../../api/api';

const post = (url) => ({ query: (data) => ({ method: 'POST', url, data }) });

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    createAccount: build.mutation(post('/accounts')),
    signIn: build.mutation(post('/sessions')),
    requestPasswordReset: build.mutation(post('/password-resets')),
    resetPassword: build.mutation(post('/password-resets/confirm')),
    getMe: build.query({ query: () => '/me', providesTags: ['Me'] }),
    updateMe: build.mutation({ query: (data) => ({ method: 'PATCH', url: '/me', data }) }),
    sendPhoneCode: build.mutation(post('/me/phone')),
    verifyPhone: build.mutation(post('/me/phone/verify')),
    openBankPage: build.mutation(post('/me/bank')),
    refreshBank: build.mutation({ ...post('/me/bank/refresh'), invalidatesTags: ['Payouts'] }),
  }),
});

export const {
  useCreateAccountMutation,
  useSignInMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useSendPhoneCodeMutation,
  useVerifyPhoneMutation,
  useOpenBankPageMutation,
  useRefreshBankMutation,
} = authApi;
