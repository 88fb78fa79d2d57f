import * as z from 'zod';

const address = (protocol, what) => z.url({ protocol, error: what });
const link = (what) => address(/^(https?|mailto)$/, what);
const wholeNumber = (min, max) => {
  const range = `a whole number from ${min} to ${max}`;
  return z.coerce.number(range).int(range).min(min, range).max(max, range);
};

const ENVIRONMENT = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'the PostgreSQL address, like postgres://user:password@host/name'),
  PAYMENT_PROVIDER: z.string('the path or package name of the payment provider module'),
  SMS_GATEWAY_URL: address(/^https?$/, 'the address of the text gateway'),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  PUSH_PROVIDER: z.string().optional(),
  SUPPORT_URL: link('the address where fans get help'),
  TERMS_URL: link('the address of the terms of use'),
  PRIVACY_URL: link('the address of the privacy policy'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(4000),
  TRUSTED_PROXIES: z.string().optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(16),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'info, warn, error or silent').default('info'),
});

/** Reads the settings from environment variables, or throws one line that names the first to fix. */
export function readSettings(environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = ENVIRONMENT.safeParse(given);
  if (error) throw new Error(`Set ${error.issues[0].path[0]} to ${error.issues[0].message}.`);
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    paymentProvider: data.PAYMENT_PROVIDER,
    pushProvider: data.PUSH_PROVIDER,
    smsGateway: { url: data.SMS_GATEWAY_URL, token: data.SMS_GATEWAY_TOKEN },
    links: { supportUrl: data.SUPPORT_URL, termsUrl: data.TERMS_URL, privacyUrl: data.PRIVACY_URL },
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
    logLevel: data.LOG_LEVEL,
    limitByAddress: true,
  };
}
