import { cp, readdir, rm } from 'node:fs/promises'
import { basename, join, relative, sep } from 'node:path'
import { build, type Plugin } from 'esbuild'

const ROOT = join(import.meta.dirname, '../..')
const SOURCE = join(import.meta.dirname, 'src')
const OUTPUT = join(ROOT, process.argv[2] ?? 'dist/server')

const COMMANDS = ['main.ts', 'worker.ts', join('commands', 'subscription.ts')]
const isEntry = (path: string): boolean => COMMANDS.includes(path) || path.endsWith('.process.ts')

/** Our workspaces are TypeScript, so they go inside. Libraries load from `node_modules`. */
const librariesStayOutside: Plugin = {
  name: 'libraries-stay-outside',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^.]/ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData || kind === 'entry-point' || path.startsWith('@musarok/')) return undefined
      const { path: file } = await bundler.resolve(path, { kind, resolveDir, pluginData: 'asked' })
      // Where npm keeps a library inside a workspace, its name would find another version or none.
      const isNested = file.startsWith(join(ROOT, 'src'))
      return { external: true, path: isNested ? relative(OUTPUT, file).replaceAll(sep, '/') : path }
    })
  },
}

const entries = (await readdir(SOURCE, { recursive: true })).filter(isEntry)
await rm(OUTPUT, { recursive: true, force: true })

// The output is flat, because a module looks for child processes and data beside itself.
const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: entries.map((path) => ({ in: join(SOURCE, path), out: basename(path, '.ts') })),
  outdir: OUTPUT,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  sourcemap: true,
  sourcesContent: false,
  metafile: true,
  plugins: [librariesStayOutside],
})

const strays = Object.keys(metafile.inputs).filter(
  (path) => !path.startsWith('src/') || path.includes('.test.')
)
if (strays.length > 0) {
  await rm(OUTPUT, { recursive: true })
  console.error(`The server must hold nothing from dev/ or test/:\n${strays.join('\n')}`)
  process.exit(1)
}

await cp(join(SOURCE, 'features/minutes/data'), join(OUTPUT, 'data'), { recursive: true })
console.log(`Built ${entries.length} entries into ${relative(ROOT, OUTPUT)}.`)
