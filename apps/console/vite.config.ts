import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console',
  plugins: [react()],
  // Every path outside /console is the API's, as in production, where one server has both.
  server: { proxy: { '^/(?!console(/|$))': process.env.API_URL ?? 'http://127.0.0.1:3000' } },
  build: {
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules.(react|react-dom|react-router|use-sync-external-store)[\\/]/ },
            { name: 'mantine', test: /node_modules.@mantine.core/ },
            { name: 'recharts', test: /node_modules.recharts/ },
          ],
        },
      },
    },
  },
});
