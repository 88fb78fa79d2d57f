import { MINUTE } from '@beehive-seats/core/time';
import { api } from './api';

export const { useUploadPhotoMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation({
      query(file) {
        const data = new FormData();
        data.append('photo', file);
        return {
          method: 'POST',
          url: '/photos',
          data,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: MINUTE,
        };
      },
    }),
  }),
});
