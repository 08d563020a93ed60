import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { compression } from 'vite-plugin-compression2'
import { signPage } from './signPagePlugin.ts'

export default defineConfig({
  plugins: [
    react(),
    signPage(),
    compression({ algorithms: ['gzip'], include: /assets\/.*\.(js|css)$/ }),
  ],
  build: { outDir: '../../dist/website', emptyOutDir: true, reportCompressedSize: false },
})
