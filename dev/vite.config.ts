import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:8000';

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(import.meta.dirname, `../node_modules/.vite/${port}`),
  clearScreen: false,
  plugins: [
    rnw({
      jsxImportSource: 'nativewind',
      babel: { plugins: ['react-native-worklets/plugin'] },
    }),
  ],
  css: { postcss: { plugins: [tailwindcss()] } },
  build: { outDir: 'build' },
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    // The API serves phones, so it has no CORS policy to admit a second origin.
    proxy: {
      '/api/': {
        target: apiUrl,
        ws: true,
        rewrite: url => url.replace('/api/', '/'),
      },
    },
  },
  preview: { port },
});
