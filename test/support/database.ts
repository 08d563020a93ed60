import { randomUUID } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import pg from 'pg'

// Only the address is taken from .env: a developer's other settings must not reach a test.
const saved = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {}
const SERVER_URL =
  process.env.DATABASE_URL ??
  (saved as Record<string, string>).DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432'

function urlOf(database: string) {
  const url = new URL(SERVER_URL)
  url.pathname = database
  return url.href
}

async function administer(statement: string) {
  const client = new pg.Client(urlOf('postgres'))
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** A throw-away database on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `musarok_test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name} template template0 encoding 'UTF8'`)
  return { url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`) }
}
