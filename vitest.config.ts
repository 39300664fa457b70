import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: ['{apps,packages,proving}/**/*.test.{ts,tsx}'],
    // Generous, because these only end a hang: speed is measured in benchmarks.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
