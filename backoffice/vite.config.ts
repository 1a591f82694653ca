import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // The server's content policy refuses fonts that are inlined as data addresses.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 900 },
});
