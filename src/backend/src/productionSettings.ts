import { existsSync } from 'node:fs'
import { BlockList, isIP } from 'node:net'
import { join, resolve, sep } from 'node:path'
import { readSettings, SettingsError, type Environment, type Settings } from './settings'

/** Audio, transcripts or keys are sent to these, or a model comes from them. */
const SERVICE_ADDRESSES = [
  'S3_ENDPOINT',
  'SPEECH_API_URL',
  'SPEECH_HUB_URL',
  'MINUTES_API_URL',
  'KAKAO_AUTH_URL',
  'KAKAO_API_URL',
] as const

const privateRanges = new BlockList()
privateRanges.addSubnet('10.0.0.0', 8)
privateRanges.addSubnet('100.64.0.0', 10)
privateRanges.addSubnet('172.16.0.0', 12)
privateRanges.addSubnet('192.168.0.0', 16)
privateRanges.addSubnet('fc00::', 7, 'ipv6')

const isLoopback = ({ hostname }: URL): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname)

function isPrivate(url: URL): boolean {
  const host = url.hostname.replace(/[[\]]/g, '')
  if (isLoopback(url)) return true
  if (isIP(host)) return privateRanges.check(host, isIP(host) === 6 ? 'ipv6' : 'ipv4')
  return /^[^.]+$|\.(internal|local|svc)$/.test(host)
}

function* publicProblems(settings: Settings): Generator<string> {
  const url = new URL(settings.PUBLIC_URL)
  if (isLoopback(url)) return
  if (url.protocol !== 'https:')
    yield 'PUBLIC_URL: Expected https://, since passwords and signatures travel there'
  for (const name of ['OPERATOR_NAME', 'OPERATOR_EMAIL'] as const) {
    if (!settings[name]) yield `${name}: Missing. A public privacy policy must name its operator`
  }
}

function* transportProblems(settings: Settings): Generator<string> {
  for (const name of SERVICE_ADDRESSES) {
    const url = URL.parse(settings[name] ?? '')
    if (url?.protocol === 'http:' && !isPrivate(url))
      yield `${name}: Expected https://, unless it is on a private network`
  }
  const smtp = new URL(settings.SMTP_URL)
  if (
    smtp.protocol === 'smtp:' &&
    smtp.searchParams.get('requireTLS') !== 'true' &&
    !isPrivate(smtp)
  )
    yield 'SMTP_URL: Expected smtps:// or ?requireTLS=true, unless it is on a private network'
  if (settings.TRUSTED_PROXIES.some((range) => range.endsWith('/0')))
    yield 'TRUSTED_PROXIES: This trusts everybody, so a caller could choose their own address'
}

function* folderProblems({ FILES_DIR, WEBSITE_DIR }: Settings): Generator<string> {
  if (!existsSync(join(WEBSITE_DIR, 'index.html')))
    yield 'WEBSITE_DIR: It holds no website. Run `npm run build`'
  if ((resolve(FILES_DIR) + sep).startsWith(resolve(WEBSITE_DIR) + sep))
    yield 'FILES_DIR: It lies inside WEBSITE_DIR, which is public and which a build empties'
}

/** Also refuses what only development and tests may do. */
export function readProductionSettings(environment: Environment): Settings {
  const settings = readSettings(environment)
  const problems = [publicProblems, transportProblems, folderProblems].flatMap((find) => [
    ...find(settings),
  ])
  if (environment.NODE_TLS_REJECT_UNAUTHORIZED === '0')
    problems.push(
      'NODE_TLS_REJECT_UNAUTHORIZED: This accepts any certificate. Use NODE_EXTRA_CA_CERTS'
    )
  if (problems.length > 0) throw new SettingsError(problems)
  return settings
}
