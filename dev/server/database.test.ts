import { randomUUID } from 'node:crypto'
import getPort from 'get-port'
import pg from 'pg'
import { afterAll, expect, test } from 'vitest'
import { createTestDatabase } from '../../test/support/database'
import { prepareDatabase } from './database'

const database = await createTestDatabase()
const admin = new pg.Client(database.url)
await admin.connect()
const name = `musarok_test_${randomUUID().slice(0, 8)}`

afterAll(async () => {
  await admin.query(`drop database if exists ${name}`)
  await admin.query(`drop role if exists ${name}`)
  await admin.end()
  await database.drop()
})

const addressWith = (parts) => Object.assign(new URL(database.url), parts).href

test('a missing database is created, once', async () => {
  const address = addressWith({ pathname: name })
  expect(await prepareDatabase(address)).toBeUndefined()
  expect(await prepareDatabase(address)).toBeUndefined()
  const found = await admin.query('select from pg_database where datname = $1', [name])
  expect(found.rowCount).toBe(1)
})

test('a server that is down is told from a refused login', async () => {
  const down = addressWith({ hostname: '127.0.0.1', port: await getPort() })
  expect(await prepareDatabase(down)).toContain('cannot be reached')
  expect(await prepareDatabase(addressWith({ username: `${name}_absent` }))).toContain(
    'refused the login'
  )
})

test('a user who may not create databases is told how to get one', async ({ skip }) => {
  await admin
    .query(`create role ${name} login password '${name}'`)
    .catch(() => skip('The user in DATABASE_URL may not create roles'))
  const address = addressWith({ username: name, password: name, pathname: `${name}_absent` })
  expect(await prepareDatabase(address)).toContain(`createdb --owner ${name} ${name}_absent`)
})
