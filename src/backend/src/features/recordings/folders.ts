import { documentFolder } from '../../platform/fileStore'

export const recordingFolder = (document: { orgId: string; id: string }, id: string): string =>
  `${documentFolder(document)}/recordings/${id}`

/** Holds the pieces as they arrived, with whatever failed and repeated writes left behind. */
export const piecesFolder = (ofRecording: string): string => `${ofRecording}/pieces`
