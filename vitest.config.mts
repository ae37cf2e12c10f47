import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{admin,content,core,dev,server,src,test,web}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
