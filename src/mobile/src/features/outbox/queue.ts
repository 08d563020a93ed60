import type { ErrorCode } from '@musarok/domain/api/errors'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Files } from '../../device/files'
import { readStored, storageUnder, storeIfRoom } from '../../device/storage'
import type { Storage } from '../../device/system'
import { filesOf, FORMAT_VERSION, itemSchema, type Item, type ItemOf } from './items'

export interface QueueState {
  /** Oldest first. */
  items: Item[]
  /** Why the last try failed, by item id, for items that will be tried again. */
  failures: Partial<Record<string, ErrorCode>>
  /** Stored items that this version of the app cannot read. They are left as they are. */
  unreadable: number
  /** The phone refused a write, so some work is in memory only. */
  unsaved: boolean
}

type Bookkeeping = 'version' | 'order' | 'unanswered' | 'refusal'
type NewItem = { [Name in Item['kind']]: Omit<ItemOf<Name>, Bookkeeping> }[Item['kind']]

/** The unsent work of one account. A change is on disk before any listener hears of it. */
export interface Queue {
  store: StoreApi<QueueState>
  items(): Item[]
  ofKind<Name extends Item['kind']>(kind: Name): ItemOf<Name>[]
  /** The item as it is now, if it is still there. */
  latest<I extends Item>(item: I): I | undefined
  add(item: NewItem): void
  /** Does nothing to an item that is gone. */
  update<I extends Item>(item: I, change: Partial<I>): void
  /** Takes an item out, and leaves its files alone. */
  remove(item: Item): void
  /** Takes an item out with its files. */
  erase(item: Item): void
}

export function itemsOf(items: Item[], documentId: string): Item[] {
  return items.filter((item) => item.document.id === documentId)
}

// A key for each item: a keystroke writes little, and a damaged entry costs no other.
const ITEMS = 'outbox.item.'
const TRASH = 'outbox.trash.'

export function readItems(storage: Storage): Pick<QueueState, 'items' | 'unreadable'> {
  const stored = storageUnder(storage, ITEMS)
  const keys = stored.keys()
  const items = keys.flatMap((key) => readStored(stored, key, itemSchema) ?? [])
  return { items: items.sort((a, b) => a.order - b.order), unreadable: keys.length - items.length }
}

export function openQueue(storage: Storage, files: Pick<Files, 'remove'>): Queue {
  const stored = storageUnder(storage, ITEMS)
  const trash = storageUnder(storage, TRASH)
  const unwritten = new Map<string, Item>()

  const store = createStore<QueueState>(() => ({
    ...readItems(storage),
    failures: {},
    unsaved: false,
  }))
  const items = () => store.getState().items

  function commit(next: Item[]): void {
    // On a full disk the work is still sent from memory, and sending is what frees space.
    for (const [id, item] of unwritten) {
      if (storeIfRoom(stored, id, JSON.stringify(item))) unwritten.delete(id)
    }
    store.setState({ items: next, unsaved: unwritten.size > 0 })
  }

  function removeFile(name: string): void {
    // After a failure the name stays in the trash, for the next launch.
    files.remove(name).then(() => trash.remove(name), console.warn)
  }

  const queue: Queue = {
    store,
    items,
    ofKind: <Name extends Item['kind']>(kind: Name) =>
      items().filter((item): item is ItemOf<Name> => item.kind === kind),
    latest: <I extends Item>({ id }: I) => items().find((item): item is I => item.id === id),

    add(content) {
      const order = (items().at(-1)?.order ?? 0) + 1
      const item: Item = { ...content, version: FORMAT_VERSION, order, unanswered: false }
      unwritten.set(item.id, item)
      commit([...items(), item])
    },

    update(item, change) {
      const before = queue.latest(item)
      if (!before) return
      const after = { ...before, ...change }
      unwritten.set(item.id, after)
      commit(items().map((each) => (each === before ? after : each)))
    },

    remove({ id }) {
      unwritten.delete(id)
      stored.remove(id)
      commit(items().filter((item) => item.id !== id))
    },

    erase(item) {
      const names = filesOf(item).map(({ name }) => name)
      names.forEach((name) => storeIfRoom(trash, name, item.id))
      queue.remove(item)
      names.forEach(removeFile)
    },
  }

  for (const name of trash.keys()) {
    // If its item is still stored, the app was killed before the erasure took effect.
    if (stored.get(trash.get(name) ?? '')) trash.remove(name)
    else removeFile(name)
  }
  return queue
}
