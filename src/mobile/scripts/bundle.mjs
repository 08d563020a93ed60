// Runs every step of a release build that needs no SDK, into dist/.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import path from 'node:path'

const mobile = path.resolve(import.meta.dirname, '..')
const repository = path.resolve(mobile, '../..')
const output = path.join(mobile, 'dist')

const HERMES_FOLDERS = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }
const hermesc = path.join(
  repository,
  'node_modules/hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform],
  'hermesc'
)
const hasHermesc = process.platform !== 'linux' || process.arch === 'x64'

function run(program, args) {
  return execFileSync(program, args, { cwd: mobile, encoding: 'utf8' })
}

function reactNative(command, options) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])
  run(process.execPath, [
    path.join(repository, 'node_modules/react-native/cli.js'),
    command,
    ...flags,
  ])
}

function refuseStandIns(sourceMap) {
  const standIns = JSON.parse(readFileSync(sourceMap, 'utf8'))
    .sources.map((source) => path.relative(repository, source))
    .filter((source) => /^(dev|test)[\\/]|^src.*\.test\.tsx?$/.test(source))
  if (standIns.length > 0) throw new Error(`A release must not hold ${standIns.join(', ')}`)
}

function report(file) {
  console.log(`${path.relative(repository, file)}  ${(statSync(file).size / 1e6).toFixed(1)} MB`)
}

rmSync(output, { recursive: true, force: true })

for (const platform of ['android', 'ios']) {
  const folder = path.join(output, platform)
  const bundle = path.join(folder, 'index.bundle')
  mkdirSync(folder, { recursive: true })

  reactNative('codegen', { platform, outputPath: path.join(folder, 'codegen') })
  reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': folder,
  })
  refuseStandIns(`${bundle}.map`)
  report(bundle)

  if (hasHermesc) {
    run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle])
    report(`${bundle}.hbc`)
  } else {
    console.log(`No bytecode: Hermes has no compiler for Linux on ${process.arch}.`)
  }
}
