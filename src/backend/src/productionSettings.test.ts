import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import { expect, test } from 'vitest'
import { readProductionSettings } from './productionSettings'
import { SETTING_NAMES } from './settings'

const EXAMPLE = readFileSync('.env.example', 'utf8')
const TRIAL = { ...parseEnv(EXAMPLE), WEBSITE_DIR: 'src/frontend' }
const OPERATOR = { OPERATOR_NAME: '무사록', OPERATOR_EMAIL: 'help@musarok.example' }
const S3 = { S3_BUCKET: 'files', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'hunter2' }

test.each([
  {},
  { PUBLIC_URL: 'http://localhost:3000/' },
  { PUBLIC_URL: 'https://musarok.example', ...OPERATOR },
  { SMTP_URL: 'smtp://user:hunter2@mail.example:587?requireTLS=true' },
  { ...S3, S3_ENDPOINT: 'http://seaweedfs:8333' },
  { SPEECH_API_URL: 'http://10.1.2.3/v1', MINUTES_API_URL: 'http://[fd00::1]/v1' },
  { TRUSTED_PROXIES: 'loopback, 10.0.0.0/8' },
])('accepts the example file with %j', (settings) => {
  expect(() => readProductionSettings({ ...TRIAL, ...settings })).not.toThrow()
})

test.each([
  ['DATABASE_URL: Missing', { DATABASE_URL: '' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://user:hunter2@host/musarok' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'musarok.example' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://musarok.example', ...OPERATOR }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://127.0.0.1.musarok.example', ...OPERATOR }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://musarok.example/app', ...OPERATOR }],
  ['OPERATOR_NAME', { PUBLIC_URL: 'https://musarok.example' }],
  ['OPERATOR_EMAIL', { PUBLIC_URL: 'https://musarok.example' }],
  ['SMTP_URL', { SMTP_URL: 'smtp://user:hunter2@mail.example:587' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: '0.0.0.0/0' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['KAKAO_ADMIN_KEY', { KAKAO_CLIENT_ID: 'id', KAKAO_CLIENT_SECRET: 'hunter2' }],
  ['S3_BUCKET', { ...S3, S3_BUCKET: '' }],
  ['S3_SECRET_ACCESS_KEY', { ...S3, S3_SECRET_ACCESS_KEY: '' }],
  ['S3_ENDPOINT', { ...S3, S3_ENDPOINT: 'http://storage.example' }],
  ['SPEECH_API_URL', { SPEECH_API_KEY: 'hunter2' }],
  ['MINUTES_API_URL', { MINUTES_API_URL: 'http://models.example/v1' }],
  ['WEBSITE_DIR', { WEBSITE_DIR: 'docs' }],
  ['FILES_DIR', { FILES_DIR: 'src/frontend/assets' }],
  ['NODE_TLS_REJECT_UNAUTHORIZED', { NODE_TLS_REJECT_UNAUTHORIZED: '0' }],
])('names %s, and no secret, for %j', (name, settings) => {
  const read = () => readProductionSettings({ ...TRIAL, ...settings })
  expect(read).toThrow(`\n  ${name}`)
  expect(read).not.toThrow('hunter2')
})

test('the manual and the example file name every setting', () => {
  const manual = readFileSync('docs/settings.md', 'utf8')
  expect(SETTING_NAMES.filter((name) => !manual.includes(`\`${name}\``))).toEqual([])
  expect(SETTING_NAMES.filter((name) => !EXAMPLE.includes(`${name}=`))).toEqual([])
})
