import { defineConfig } from 'vite'
import { signPage } from './signPagePlugin'

export default defineConfig({
  plugins: [signPage()],
  build: {
    outDir: '../../dist/website',
    emptyOutDir: true,
    rolldownOptions: { input: 'assets/mark.svg' },
  },
})
