import type { Fields } from '../documents/content'
import { documentTitle } from '../documents/document'

/** The topic that attendees see. Never the work summary, which says who does what. */
export function publicTopic({ topic, workName }: Fields): string {
  return documentTitle({ topic, workName })
}
