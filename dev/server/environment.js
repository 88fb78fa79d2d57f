/** Fills the settings that production requires. The two that name a service go unused beside a stand-in. */
export const DEV_ENVIRONMENT = {
  PAYMENT_PROVIDER: new URL('../payments/provider.js', import.meta.url).pathname,
  SMS_GATEWAY_URL: 'http://127.0.0.1/texts',
  SUPPORT_URL: 'mailto:support@example.com',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  LOG_LEVEL: 'error',
};
