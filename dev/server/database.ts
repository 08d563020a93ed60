import pg from 'pg'

const NO_SUCH_DATABASE = '3D000'
const NOT_PERMITTED = '42501'
const LOGIN_REFUSED = ['28000', '28P01']

const EXAMPLE = '  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/musarok_dev'

/** Creates the database if it is missing. Returns what stands in the way, with its cure. */
export async function prepareDatabase(address: string): Promise<string | undefined> {
  if (!URL.canParse(address))
    return `DATABASE_URL is not an address. Write it like this:\n${EXAMPLE}`
  const url = new URL(address)
  const { host, port, user = '', database = '' } = new pg.Client(address)

  let failure = await attempt(url, 'select 1')
  const wasMissing = failure?.code === NO_SUCH_DATABASE
  if (wasMissing) {
    url.pathname = 'postgres'
    failure = await attempt(
      url,
      `create database ${pg.escapeIdentifier(database)} template template0 encoding 'UTF8'`
    )
  }
  if (!failure) return undefined

  // With no password given, pg gives up before the server has refused anything.
  if (LOGIN_REFUSED.includes(failure.code ?? '') || failure.message.startsWith('SASL')) {
    return `PostgreSQL at ${host}:${port} refused the login of "${user}".\nPut your user and password in .env:\n${EXAMPLE}`
  }
  if (wasMissing && failure.code === NOT_PERMITTED) {
    return `"${user}" has no right to create the database "${database}".\nHave an administrator create it:\n  createdb --owner ${user} ${database}`
  }
  if (failure instanceof pg.DatabaseError)
    return `PostgreSQL at ${host}:${port} said: ${failure.message}`
  return `PostgreSQL cannot be reached at ${host}:${port}.\nStart it, or put the address of a running server in .env:\n${EXAMPLE}`
}

async function attempt(
  url: URL,
  statement: string
): Promise<(Error & { code?: string }) | undefined> {
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    await client.query(statement)
    return undefined
  } catch (error) {
    return error as Error
  } finally {
    await client.end()
  }
}
