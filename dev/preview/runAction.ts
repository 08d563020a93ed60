import { ACTIONS_PATH } from './protocol'

/** Runs one of `DEV_ACTIONS` on the server's side. */
export async function runAction<Result>(name: string, input: unknown = null): Promise<Result> {
  const response = await fetch(`${ACTIONS_PATH}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  })
  if (!response.ok) throw new Error(await response.text())
  return response.json()
}
