import { ARCHIVE_DAYS, SESSION_IDLE_DAYS } from '@musarok/domain/limits'
import type { LegalText } from './legalText'

export const privacyInEnglish: LegalText = ({ operator, hasKakao, usesOutsideAi }) => [
  {
    title: 'Who is responsible',
    paragraphs: [
      `${operator.name ?? 'The operator of Musarok'} (we) is responsible for account and subscription data, under Korea's Personal Information Protection Act.`,
      "Recordings, documents, workers' details and recipients' addresses are collected by the organisation that uses Musarok. It is responsible for them, and we process them on its behalf.",
    ],
  },
  {
    title: 'What we process, and why',
    facts: {
      Account:
        'Name, e-mail address, a hash of the password, language, organisation, role and sites. To sign you in and show you your records.',
      'Kakao account':
        hasKakao &&
        'The member number that Kakao gives us, with your nickname and e-mail address if you allow them. To sign you in.',
      'Meetings and training':
        'Audio, its transcript, the text of documents, photos, and the names of authors and instructors. To make and keep the records. Location data is removed from photos.',
      Workers:
        'Name, job type, employer, sites, leaving date, signature, time of signing, any suggestion, and a random number for the browser. To record attendance and total training hours.',
      'Report recipients':
        'E-mail address, consent and its withdrawal, and whether each report was sent. To send reports.',
      Subscription:
        "The store's transaction number, the number of accounts and billing dates. To provide what was paid for. We never see card details.",
      Security:
        'Who changed which record and when, and counts of attempts under a hash of the e-mail or network address. To keep records trustworthy and stop guessing.',
    },
    paragraphs: [
      'We need account data to perform our contract with you. You may refuse to give it, but then cannot have an account. We do not open accounts for children under 14.',
      "We do not ask for sensitive data. A meeting may still include remarks about someone's health, which are then in its recording and transcript. The organisation must have the consent that this needs.",
    ],
  },
  {
    title: 'How long we keep it',
    facts: {
      Account: 'Until you delete it. Your name stays on the documents that you wrote or finalized.',
      'Documents, audio, photos, signatures':
        'Until the document or the organisation is deleted. A voided signature stays as long, for earlier final versions. The end of a subscription deletes nothing.',
      'Roster, reports':
        'Until the organisation is deleted. A worker who has left stays on the roster, marked so.',
      'Inspection packs, full exports': `${ARCHIVE_DAYS} days from when they are made.`,
      'Recipients, subscription, change log':
        'Until the organisation is deleted, at the latest. The fact and time of a deletion are kept, with no name or address.',
      Sessions: `Until you sign out, or ${SESSION_IDLE_DAYS} days after their last use.`,
      'Mailed codes, counts of attempts': 'Two days at most.',
    },
    paragraphs: [
      'Deleting a document or an organisation removes its database rows and its files, audio and photos included. A copy in a backup goes when that backup is replaced. Where the law requires us to keep a record of a contract or a payment, we keep it apart for that period, which is five years under the Electronic Commerce Act.',
    ],
  },
  {
    title: 'Who sees it',
    paragraphs: [
      "A site's records are open to its manager and to the organisation's supervisor. The signing page shows nobody's name. Reports are built from counts and hazards with workers' names masked, and hold no audio, transcripts or signatures. Where an exported file goes is up to the person who shares it.",
      'We do not sell personal data or use it for advertising. We give it to others only with your consent or where the law requires it.',
    ],
  },
  {
    title: 'AI',
    paragraphs: [
      usesOutsideAi
        ? 'To make a transcript or a draft, audio, its transcript or the site’s usual terms are sent to an AI service that we have chosen for this purpose.'
        : 'Speech recognition and drafting run on our own servers. Audio and transcripts are not sent to an outside AI service.',
      'We do not train AI on your data, and do not identify people by their voice. AI makes no decision about a person: a manager checks each document.',
    ],
  },
  {
    title: 'Others who handle it',
    facts: { 'On our behalf': operator.processors },
    paragraphs: [
      'Companies that host our servers or deliver our mail handle data only on our instructions.',
      hasKakao &&
        'Kakao handles a Kakao sign-in under its own policy. When you delete your account, we ask Kakao to end the link.',
      'Apple handles App Store payments under its own policy. We give it a random number for the organisation, and nothing about you.',
    ],
  },
  {
    title: 'What stays on your device',
    paragraphs: [
      'We use no cookies, advertising or analytics tools, and our pages load nothing from third parties. The website remembers your language in your browser. The signing page also remembers your name, job type and a random number, so that you need not type them each day. Clearing the site data in your browser removes them.',
      "The app keeps unsent work and copies of recent records on the phone. Signing out removes the copies. It uses the microphone only while you record, and the camera or a picture only when you attach one. Notifications tell you the state of a recording. You can withdraw these permissions in the phone's settings.",
    ],
  },
  {
    title: 'Your rights',
    paragraphs: [
      'You, or someone acting for you, can ask to see, correct or delete your data, or to stop its processing. You can change your name in the app, and delete your account there or on this website. Every report has a link that stops further reports.',
      "If you signed a document or were recorded, ask the site's manager, who can correct it or delete the document, unless the law requires the record to be kept. You can also write to us, and we will pass the request on. We answer within 10 days.",
    ],
  },
  {
    title: 'How we protect it',
    paragraphs: [
      'Data is encrypted on its way to us. Passwords and session tokens are stored only as hashes. Role and site are checked on every request, repeated guesses are blocked, and changes to records are logged.',
    ],
  },
  {
    title: 'Contact and complaints',
    facts: {
      'Privacy officer': operator.privacyOfficer,
      'E-mail': operator.email,
      Phone: operator.phone,
      Address: operator.address,
    },
    paragraphs: [
      "You can also turn to Korea's Personal Information Dispute Mediation Committee (1833-6972) or its Personal Information Infringement Report Center (118).",
      'We announce a change to this policy on this page before it applies.',
    ],
  },
]
