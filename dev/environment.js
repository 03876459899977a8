/** Server settings that the dev server and the tests share. */
export const DEV_ENVIRONMENT = {
  AUTH_SECRET: 'development-secret-that-protects-nothing',
  MAIL_FROM: 'Minuted <hello@minuted.example>',
  DATABASE_POOL_SIZE: '5',
  LOG_LEVEL: 'warn',
};
