const lastInLine = new Map<string, Promise<unknown>>()

/**
 * Lets this process's work on one row wait here rather than at the row's lock, where a crew that
 * signs at once would hold every connection of the pool.
 */
export async function inTurn<T>(rowId: string, work: () => Promise<T>): Promise<T> {
  const turn = lastInLine.get(rowId)?.then(work, work) ?? work()
  lastInLine.set(rowId, turn)
  try {
    return await turn
  } finally {
    if (lastInLine.get(rowId) === turn) lastInLine.delete(rowId)
  }
}
