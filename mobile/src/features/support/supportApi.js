import { api } from '../../api/api';

export const { useSendFeedbackMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sendFeedback: build.mutation({ query: (data) => ({ method: 'POST', url: '/feedback', data }) }),
  }),
});
