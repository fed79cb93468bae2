import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  // The path under which the `web` function is served is not known at build time.
  base: './',
  plugins: [react()],
});
