export const photoUrl = (id) => `/api/photos/${id}`;
