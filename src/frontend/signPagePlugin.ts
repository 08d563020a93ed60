import { build, type InlineConfig, type Plugin, type Rolldown } from 'vite'

const CONFIG: InlineConfig = {
  configFile: false,
  publicDir: false,
  logLevel: 'warn',
  build: {
    write: false,
    // Workers keep their phones for a long time.
    target: ['chrome87', 'safari14.1', 'firefox78'],
    lib: {
      entry: 'sign/main.ts',
      name: 'signPage',
      formats: ['iife'],
      fileName: () => 'page.js',
      cssFileName: 'page',
    },
  },
}

/**
 * Adds sign/page.js and sign/page.css, which the server writes into the sign page. They have a
 * build of their own, so that they share no chunk with the website.
 */
export function signPage(): Plugin {
  return {
    name: 'sign-page',
    apply: 'build',
    async buildStart() {
      const built = (await build({
        ...CONFIG,
        root: this.environment.config.root,
      })) as Rolldown.RolldownOutput[]
      for (const file of built.flatMap(({ output }) => output)) {
        const source = file.type === 'chunk' ? file.code : file.source
        this.emitFile({ type: 'asset', fileName: `sign/${file.fileName}`, source })
        if (file.type === 'chunk')
          file.moduleIds.filter(isFile).forEach((id) => this.addWatchFile(id))
      }
    },
  }
}

const isFile = (moduleId: string): boolean => !moduleId.startsWith('\0')
