const KB = 1024
const MB = 1024 * KB
const MINUTE = 60
const HOUR = 60 * MINUTE
const DAY = 24 * HOUR

/** Every stated limit of the product. Lengths count UTF-16 units. */
export const LIMITS = {
  headerBytes: 16 * KB,
  jsonBodyBytes: 1 * MB,
  formFields: 20,
  formFieldBytes: 4 * KB,
  /** Room for the largest upload on a link of 2 Mbit/s. */
  requestSeconds: HOUR,
  connectionSilenceSeconds: 2 * MINUTE,
  uploadSilenceSeconds: 30,
  cursorLength: 200,
  highestOrdinal: 100_000,
  pageSize: 50,

  nameLength: 60,
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  tokenLength: 100,
  codeDigits: 6,
  codeTries: 5,
  codeSeconds: 15 * MINUTE,
  kakaoTicketSeconds: 5 * MINUTE,
  sitesPerOrganization: 500,

  fieldLength: 20_000,
  hazardsPerDocument: 200,
  hazardTextLength: 2_000,
  trainingMinutes: 24 * 60,
  searchLength: 100,
  historyEvents: 1_000,

  photosPerDocument: 10,
  photoLongEdge: 1600,
  photoBytes: 20 * MB,
  photoMegapixels: 65,
  captionLength: 200,

  recordingMinSeconds: 10,
  recordingMaxSeconds: HOUR,
  /** A recorder takes a moment to stop, so this much over the limit is accepted. */
  recordingOverrunSeconds: 30,
  recordingWarningSeconds: 5 * MINUTE,
  recordingBytes: 800 * MB,
  recordingsPerDocument: 24,
  segmentsPerRecording: 500,
  piecesPerRecording: 20_000,
  unsealedRecordingSeconds: 2 * HOUR,
  clipSeconds: 2 * MINUTE,

  signSessionSeconds: 2 * HOUR,
  signaturesPerDocument: 2_000,
  signaturePoints: 5_000,
  /** The length of all strokes, on a pad that is 600 wide. */
  signatureInk: 40_000,
  suggestionLength: 500,
  /** All suggestions of someone who signs a document again. */
  joinedSuggestionsLength: 2_000,

  rosterBytes: 10 * MB,
  rosterUnpackedBytes: 40 * MB,
  rosterWorkers: 5_000,
  /** Of all sheets, with titles, totals and repeats. Empty ones do not count. */
  rosterLines: 20_000,
  rosterCells: 500_000,
  /** Workers and credits together. Past it, an archive begins another workbook. */
  hoursWorkbookRows: 30_000,

  /** How long an inspection pack or an export of everything can be downloaded. */
  archiveSeconds: 3 * DAY,
  /** Past either, the next document begins another zip. */
  archivePartBytes: 1024 * MB,
  archivePartFiles: 50_000,

  recipientsPerOrganization: 100,
  /** A finding counts all documents behind it, and names the latest of them. */
  mentionsPerFinding: 100,
  /** A report cuts a longer hazard short. */
  quoteLength: 80,

  minSeats: 1,
  maxSeats: 50,
  trialSeats: 5,
  trialSeconds: 7 * DAY,
  /** Access outlasts a billing date by this much, since the store's word of it can be late. */
  renewalWaitSeconds: DAY,
  storeProofLength: 100_000,

  /** Active members come first, so only deactivated ones can be left out. */
  listedMembers: 1_000,
  inviteSeconds: 7 * DAY,
  /** A session ends when it has not been used for this long. */
  sessionIdleSeconds: 90 * DAY,
} as const

export const TRIAL_DAYS = LIMITS.trialSeconds / DAY
export const ARCHIVE_DAYS = LIMITS.archiveSeconds / DAY
export const SESSION_IDLE_DAYS = LIMITS.sessionIdleSeconds / DAY
export const CODE_MINUTES = LIMITS.codeSeconds / MINUTE

interface Rate {
  count: number
  perSeconds: number
}

/** Every rate limit. A whole crew shares one address, so nothing that a crew does counts per address. */
export const RATES = {
  badTokensPerAddress: { count: 60, perSeconds: 10 * MINUTE },
  submissionsPerSignSession: { count: 4_000, perSeconds: 10 * MINUTE },

  badProofsPerSender: { count: 60, perSeconds: 10 * MINUTE },

  rosterFilesPerUser: { count: 60, perSeconds: 10 * MINUTE },
  hoursWorkbooksPerUser: { count: 60, perSeconds: 10 * MINUTE },

  packsPerUser: { count: 60, perSeconds: HOUR },
  fullExportsPerUser: { count: 5, perSeconds: HOUR },

  clipsPerUser: { count: 300, perSeconds: 10 * MINUTE },

  reportPreviewsPerUser: { count: 60, perSeconds: 10 * MINUTE },
  confirmationsPerRecipient: { count: 3, perSeconds: HOUR },
  dailyConfirmationsPerEmail: { count: 10, perSeconds: DAY },
  dailyConfirmationsPerOrganization: { count: 150, perSeconds: DAY },

  /** Room for all of an organisation's managers to sign up in one office. */
  codesPerNetwork: { count: 100, perSeconds: HOUR },
  /** An asker is one e-mail address on one network, so a stranger uses up only their own share. */
  codesPerAsker: { count: 5, perSeconds: 15 * MINUTE },
  dailyCodesPerAsker: { count: 10, perSeconds: DAY },
  /** From all networks together. Each code brings its tries, so this bounds guessing too. */
  dailyCodesPerAccount: { count: 40, perSeconds: DAY },
  codeTriesPerAccount: { count: 10, perSeconds: 15 * MINUTE },
  passwordTriesPerAccount: { count: 10, perSeconds: 15 * MINUTE },
} as const satisfies Record<string, Rate>
