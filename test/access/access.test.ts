import { subscribe } from 'node:diagnostics_channel'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { PAGES } from '@musarok/domain/website/pages'
import { sql } from 'kysely'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { newSupervisor, newUser } from '../support/fixtures'
import { filesIn } from '../support/forms'
import { newInvite } from '../support/team'
import { nameOf, ownerOf, sendAs, type Reach, type Request, type Rule } from './rule'
import { RULES } from './rules/all'
import { newStage, openTheatre, type Stage } from './stage'

/** Fastify's own list, which also holds a route that was served with no access check. */
const served = new Set<string>()
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && fastify.swagger) served.add(nameOf({ method, path: url }))
  })
)
const WITHOUT_RECORDS = ['/health', '/ready', '/openapi.json', '/*', ...Object.values(PAGES)]
  .map((path) => `GET ${path}`)
  .concat('HEAD,GET /assets/*')

const website = await mkdtemp(join(tmpdir(), 'musarok-website-'))
await mkdir(join(website, 'sign'))
for (const name of ['page.js', 'page.css']) await writeFile(join(website, 'sign', name), '')
const theatre = await openTheatre(website)
const { server } = theatre
const { db } = server.services
const tables = (await db.introspection.getTables()).filter(({ schema }) => schema === 'public')

beforeEach(async () => {
  for (const table of ['organizations', 'users', 'auditEvents', 'rateCounters'])
    await db.deleteFrom(table).execute()
})
afterAll(() => Promise.all([theatre.close(), rm(website, { recursive: true })]))

/** Any status but a failure of the server: the call is about the caller's own records. */
const OWN = 'own'

// prettier-ignore
const ANSWERS: Record<Reach, object> = {
  'anyone':                           {},
  'its holder':                       { nobody: 401, replaced: 401 },
  'own account':                      { nobody: 401, replaced: 401, rival: OWN, neighbour: OWN },
  'own sites':                        { nobody: 401, replaced: 401, loner: 403, rival: 200, neighbour: 200 },
  'own organization':                 { nobody: 401, replaced: 401, loner: 403, rival: 200 },
  'own organization, as supervisor':  { nobody: 401, replaced: 401, loner: 403, rival: OWN, neighbour: 403 },
  'that site':                        { nobody: 401, replaced: 401, loner: 403, rival: 404, neighbour: 404 },
  'that organization, as supervisor': { nobody: 401, replaced: 401, loner: 403, rival: 404, neighbour: 403 },
}

async function allRows(): Promise<string[]> {
  const selects = tables
    .filter(({ name }) => name !== 'rate_counters')
    .map(({ name }) => `select '${name}' || t::text as text from ${name} t`)
  return (await sql.raw(selects.join(' union all ')).execute(db)).rows.map(({ text }) => text)
}

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g
const textOf = ({ params, query, body, form }: Request) =>
  JSON.stringify({ params, query, body, form })
const idsIn = (request: Request) => textOf(request).match(ID) ?? []

/** The body, with any workbook in it unpacked. */
async function contentOf(response: Response) {
  const text = await response.text()
  const [, workbook] = /"base64":"(.*?)"/.exec(text) ?? []
  const files = workbook ? Object.values(filesIn(Buffer.from(workbook, 'base64'))) : []
  return text + Buffer.concat(files).toString()
}

/** A site whose manager took over by Change manager, and the manager who was replaced. */
async function stageAfterChange() {
  const before = await newStage(theatre, await newSupervisor(server))
  const successor = await newUser(server)
  await (await newInvite(before.supervisor, { replace: before.manager })).acceptAs(successor)
  return { ...before, manager: { ...before.manager, ...successor }, replaced: before.manager }
}

async function tryAsOutsiders(rule: Rule, stage: Stage, request: Request) {
  const owned = await allRows()
  const isOwned = (id: string) => owned.some((row) => row.includes(id))
  const secrets = [stage.secret, stage.manager.siteId, ...idsIn(request).filter(isOwned)]
  const rival = await newStage(theatre, await newSupervisor(server))
  const neighbour = await newStage(theatre, stage.supervisor)
  const callers = {
    nobody: server.nobody,
    replaced: stage.replaced,
    loner: await newUser(server),
    rival: rival.supervisor,
    neighbour: neighbour.manager,
  }
  const answers = { ...ANSWERS[rule.reach], ...(rule.admitsReplaced && { replaced: 204 }) }
  const tries = Object.entries(answers).map(([who, status]) => ({ who, status, request }))

  // Each also sends a valid request of their own, with one id at a time swapped for the owner's.
  const ids = idsIn(request)
  for (const [who, theirStage] of Object.entries({ rival, neighbour })) {
    if (answers[who] !== 404 || ids.filter(isOwned).length < 2) continue
    const theirs = await rule.prepare(theirStage)
    for (const [place, id] of idsIn(theirs).entries()) {
      const mixed = { ...theirs, ...JSON.parse(textOf(theirs).replace(id, ids[place])) }
      const status = rule.ignoresForeignId ? OWN : 404
      if (isOwned(ids[place])) tries.push({ who, status, request: mixed })
    }
  }

  const standing = (await allRows()).filter(
    (row) => owned.includes(row) && !row.includes(stage.replaced.id)
  )
  for (const { who, status, request } of tries) {
    const response = await sendAs(callers[who], rule.route, request)
    const content = await contentOf(response)
    const what = `${who} sent ${textOf(request)} and got ${content.slice(0, 200)}`
    if (status === OWN) expect(response.status, what).toBeLessThan(500)
    else expect(response.status, what).toBe(status)
    for (const secret of secrets) expect(content, what).not.toContain(secret)
  }
  expect(await allRows()).toEqual(expect.arrayContaining(standing))
}

async function tryAsOwner(rule: Rule, stage: Stage, request: Request) {
  async function sendWithAccessUntil(accessEndsAt: Date) {
    await db.updateTable('organizations').set({ accessEndsAt }).execute()
    await db.deleteFrom('rateCounters').execute()
    const response = await sendAs(ownerOf(rule, stage, request), rule.route, request)
    return { status: response.status, content: await response.text() }
  }

  let answer = await sendWithAccessUntil(new Date(0))
  if (rule.whenExpired === 'refused') {
    // Someone from outside is told that the link is closed, and not that a bill is due.
    const isMember = rule.reach !== 'anyone' && rule.reach !== 'its holder'
    expect(answer.status, answer.content).toBeOneOf(isMember ? [402] : [409, 410])
    answer = await sendWithAccessUntil(new Date('2099-01-01'))
  }
  expect(answer.status, answer.content).toBeLessThan(400)
}

test('every route that is served has a rule', () => {
  const known = [...RULES.map(({ route }) => nameOf(route)), ...WITHOUT_RECORDS]
  expect(served).toEqual(new Set(known))
})

test.for(RULES.map((rule) => [nameOf(rule.route), rule.reach, rule.whenExpired, rule]))(
  '%s is for %s; when expired: %s',
  async ([, , , rule]) => {
    const stage = await stageAfterChange()
    const request = await rule.prepare(stage)
    if (rule.reach !== 'anyone') await tryAsOutsiders(rule, stage, request)
    await tryAsOwner(rule, stage, request)
  }
)
