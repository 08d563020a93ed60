import { resolve } from 'node:path'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

// React Native libraries ship their browser code as `.web` files, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']
const moduleTypes = { '.js': 'jsx' } as const

const PAGES = ['index.html', 'phone.html', 'open.html']

export default defineConfig({
  plugins: [react()],
  appType: 'mpa',
  logLevel: 'error',
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: 'false' },
  // This workspace's `react-native` is react-native-web.
  resolve: { dedupe: ['react-native'], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: PAGES.map((page) => resolve(import.meta.dirname, page)),
      moduleTypes,
    },
  },
})
