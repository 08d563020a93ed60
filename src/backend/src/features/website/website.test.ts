import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { startKakao } from '@musarok/domain/accounts/routes'
import { getAppleAssociation, getAssetLinks, getServiceInfo } from '@musarok/domain/website/routes'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../../../../../test/support/server'

const FINGERPRINT = Array(32).fill('AB').join(':')
const PAGE = '<title>page</title>'

const folder = await mkdtemp(join(tmpdir(), 'musarok-website-'))
await mkdir(join(folder, 'assets'))
await writeFile(join(folder, 'index.html'), PAGE)
await writeFile(join(folder, 'assets/main-1a2b.js'), '')
const server = await startTestServer({
  env: {
    WEBSITE_DIR: folder,
    OPERATOR_NAME: '주식회사 무사',
    APP_STORE_URL: 'https://store.example/musarok',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
  },
})
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]))

const get = (path: string, accept = 'text/html') =>
  fetch(server.url + path, { headers: { accept } })

test('pages are never stale, and assets are kept for good', async () => {
  const page = await get('/signup?lang=en')
  expect([page.status, page.headers.get('cache-control'), await page.text()]).toEqual([
    200,
    'no-cache',
    PAGE,
  ])
  expect((await get('/assets/main-1a2b.js')).headers.get('cache-control')).toContain('immutable')
})

test('an unknown path gives a browser the website, and a program a refusal, both as 404', async () => {
  const [page, call] = [await get('/nothing'), await get('/nothing', 'application/json')]
  expect([page.status, await page.text()]).toEqual([404, PAGE])
  expect([call.status, (await call.json()).code]).toEqual([404, 'not_found'])
  expect((await get('/assets/gone.js')).status).toBe(404)
})

test('the settings say who runs the service, and with no key there is no Kakao', async () => {
  expect(await server.nobody.call(getServiceInfo)).toEqual({
    hasKakao: false,
    usesOutsideAi: false,
    operator: { name: '주식회사 무사' },
    stores: { appStore: 'https://store.example/musarok' },
  })
  await expect(server.nobody.call(startKakao, { body: { starter: 'app' } })).rejects.toMatchObject({
    code: 'kakao_unavailable',
  })
})

test('both systems are told that invite links open the app', async () => {
  const [android, apple] = [await get(getAssetLinks.path), await get(getAppleAssociation.path)]
  expect(await android.json()).toMatchObject([
    {
      target: {
        package_name: 'kr.musarok.app',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ])
  expect(apple.headers.get('content-type')).toContain('application/json')
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.kr.musarok.app'], components: [{ '/': '/invite/*' }] },
  ])
})
