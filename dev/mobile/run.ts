// `npm run android` and `npm run ios`: Metro on the development entry, and a debug build.
import { spawn, spawnSync, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { API_PORT } from './ports'

const repository = path.resolve(import.meta.dirname, '../..')
const [platform, ...buildOptions] = process.argv.slice(2)

function reactNative(...args: string[]): ChildProcess {
  const cli = path.join(repository, 'node_modules/react-native/cli.js')
  const cwd = path.join(repository, 'src/mobile')
  return spawn(process.execPath, [cli, ...args], { cwd, stdio: 'inherit' })
}

/** A phone on a cable reaches this computer only through forwarded ports. */
function forwardToAndroid(port: number): void {
  const args = ['reverse', `tcp:${port}`, `tcp:${port}`]
  if (spawnSync('adb', args).status !== 0) {
    console.warn(`The phone may not reach the API. Run: adb -s DEVICE ${args.join(' ')}`)
  }
}

const metro = reactNative('start', '--config', path.join(import.meta.dirname, 'metro.config.cjs'))
const [exitCode] = await once(
  reactNative(`run-${platform}`, '--no-packager', ...buildOptions),
  'exit'
)

if (exitCode !== 0) {
  metro.kill()
  process.exitCode = 1
} else if (platform === 'android') {
  forwardToAndroid(API_PORT)
}
