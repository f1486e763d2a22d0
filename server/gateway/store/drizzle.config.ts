import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './gateway/store/tables.ts',
  out: './migrations/gateway',
});
