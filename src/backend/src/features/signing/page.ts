import { hash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import { PRODUCT_NAME } from '@musarok/domain/brand'
import { SIGN_PAGE_DATA_ID, type SignPageData } from '@musarok/domain/signing/page'
import type { FastifyReply } from 'fastify'

const compress = promisify(gzip)

const STATUS = { open: 200, closed: 410, expired: 410, unknown: 404 }

interface Assets {
  script: string
  style: string
  policy: string
}

async function readAssets(websiteFolder: string): Promise<Assets> {
  const read = (name: string): Promise<string> =>
    readFile(join(websiteFolder, 'sign', name), 'utf8')
  const [script, style] = await Promise.all([read('page.js'), read('page.css')])
  const only = (text: string): string => `'sha256-${hash('sha256', text, 'base64')}'`
  const policy = [
    "default-src 'none'",
    `script-src ${only(script)}`,
    `style-src ${only(style)}`,
    "connect-src 'self'",
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ')
  return { script, style, policy }
}

function htmlOf({ script, style }: Assets, data: SignPageData): string {
  // A site's name must not be able to end the element that holds it.
  const json = JSON.stringify(data).replaceAll('<', '\\u003c')
  return `<!doctype html>
<html lang="ko">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${PRODUCT_NAME.ko}</title>
<style>${style}</style>
</head>
<body>
<noscript>서명하려면 JavaScript를 켜 주세요. <span lang="en">Turn on JavaScript to sign.</span></noscript>
<script type="application/json" id="${SIGN_PAGE_DATA_ID}">${json}</script>
<script>${script}</script>
</body>
</html>`
}

/** Script, style and data travel in the page, because each round trip is dear on a site's signal. */
export async function renderSignPage(
  websiteFolder: string,
  data: SignPageData,
  reply: FastifyReply
): Promise<Buffer | string> {
  const assets = await readAssets(websiteFolder)
  const html = htmlOf(assets, data)
  reply
    .code(STATUS[data.state])
    .headers({ 'content-security-policy': assets.policy, vary: 'accept-encoding' })
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return html
  reply.header('content-encoding', 'gzip')
  return compress(html)
}
