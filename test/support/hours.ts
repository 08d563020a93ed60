import { listHours } from '@musarok/domain/hours/routes'
import { newFinalDocument } from './documents'
import type { TestMember } from './fixtures'

export function newFinalTraining(member: TestMember, enteredMinutes: number, content = {}) {
  return newFinalDocument(member, { type: 'training', enteredMinutes, ...content })
}

/** The dashboard's first page, as `[name, counted minutes]`. */
export async function minutesByName(member: TestMember, query = {}) {
  const { items } = await member.call(listHours, { query })
  return items.map(({ name, countedMinutes }) => [name, countedMinutes])
}
