import { isPendingDeletion, type Item } from './items'

/** One item of a lane is sent at a time. Each recording has a lane of its own. */
export function laneOf(item: Item): string {
  return item.kind === 'recording' ? item.id : item.document.id
}

/** Items on the same subject build on each other. */
export function subjectOf(item: Item): string {
  if (item.kind === 'edit') return `${item.document.id}.${item.field}`
  return item.kind === 'caption' ? item.photoId : item.id
}

/** The next item of each lane that has one which may be sent. */
export function nextInLanes(items: Item[]): Item[] {
  const documentsWith = (matches: (item: Item) => boolean) =>
    new Set(items.filter(matches).map((item) => item.document.id))
  const uncreated = documentsWith((item) => item.kind === 'create')
  const doomed = documentsWith(isPendingDeletion)
  const refusedSubjects = new Set<string>()

  function mayGo(item: Item): boolean {
    // The rest is held back and not dropped, in case the deletion is refused.
    if (doomed.has(item.document.id)) return item.kind === 'deletion'
    if (uncreated.has(item.document.id)) return item.kind === 'create'
    return !refusedSubjects.has(subjectOf(item))
  }

  const next = new Map<string, Item>()
  for (const item of items) {
    if (item.refusal) refusedSubjects.add(subjectOf(item))
    else if (!next.has(laneOf(item)) && mayGo(item)) next.set(laneOf(item), item)
  }
  return [...next.values()]
}
