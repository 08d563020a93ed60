const lastInLine = new Map<string, Promise<unknown>>()

/**
 * Lets this process's signatures for one document wait here rather than at the document's lock,
 * where a crew that signs at once would hold every connection of the pool.
 */
export async function inTurn<T>(documentId: string, work: () => Promise<T>): Promise<T> {
  const turn = lastInLine.get(documentId)?.then(work, work) ?? work()
  lastInLine.set(documentId, turn)
  try {
    return await turn
  } finally {
    if (lastInLine.get(documentId) === turn) lastInLine.delete(documentId)
  }
}
