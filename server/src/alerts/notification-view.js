export function notificationView({ id, type, title, body, orderId, listingId, gameId, readAt, createdAt }) {
  return { id, type, title, body, orderId, listingId, gameId, readAt, createdAt };
}
