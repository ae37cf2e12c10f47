import { defineConfig } from 'vite';
import webConfig from '../../web/vite.config.mts';

export default defineConfig(env => ({
  ...webConfig(env),
  root: 'dev/web',
  publicDir: '../../web/public',
}));
