/** A user as they see themselves. */
export const userView = (user) => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  role: user.role,
  phoneE164: user.phoneE164,
  phoneVerifiedAt: user.phoneVerifiedAt,
  payoutAccountId: user.payoutAccountId,
  payoutStatus: user.payoutStatus,
  bankLabel: user.bankLabel,
  feeCreditCount: user.feeCreditCount,
  fulfilledSalesCount: user.fulfilledSalesCount,
  alerts: user.alerts,
  suspended: Boolean(user.suspendedAt),
  lastActiveAt: user.lastActiveAt,
  createdAt: user.createdAt,
});
