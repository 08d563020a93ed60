import { LIMITS, TRIAL_DAYS } from '@musarok/domain/limits'
import type { LegalText } from './legalText'

export const termsInEnglish: LegalText = ({ operator }) => [
  {
    title: 'Who these terms are between',
    paragraphs: [
      `These terms govern the Musarok app, website and signing page (the service). They are between ${operator.name ?? 'the operator of the service'} (we) and you. You accept them by creating an account.`,
      'If you create an organisation, you also accept them on its behalf, and confirm that you may do so.',
    ],
  },
  {
    title: 'What the service does',
    paragraphs: [
      'The service records safety meetings and training, drafts minutes and training logs with AI, collects signatures, exports Excel files, totals training hours, and mails reports to people who agreed to receive them.',
      'It sets limits, such as the length of a recording and the number of photos, and tells you when you reach one.',
    ],
  },
  {
    title: 'Accounts and roles',
    facts: {
      Supervisor:
        'Runs the organisation and its subscription, sees every site, and invites, replaces and deactivates site managers.',
      'Site manager': 'Makes and sees the records of their own sites.',
      'Attendee, recipient': 'Signs a document or receives reports, with no account.',
    },
    paragraphs: [
      'You must be 14 or older. An account is for one person. Keep your password and invite links to yourself, and tell us if you think that someone else has used them.',
    ],
  },
  {
    title: 'Trial and subscription',
    paragraphs: [
      `A new organisation has a free trial of ${TRIAL_DAYS} days with up to ${LIMITS.trialSeats} accounts. The trial never turns into a paid subscription by itself.`,
      `A subscription is priced by the number of accounts, from ${LIMITS.minSeats} to ${LIMITS.maxSeats}, and the supervisor counts as one. The price and the billing period are shown before you pay. An increase applies at once, and a decrease from the next billing date.`,
      'You pay through the App Store on an iPhone, or by invoice as agreed with us. The Android app sells nothing, and a subscription bought either way holds there too.',
    ],
  },
  {
    title: 'Renewal, cancellation and refunds',
    paragraphs: [
      "A store subscription renews until you cancel it in the store, and then runs to the end of the period that you paid for. Deleting the app or your account does not cancel it. Refunds of store payments follow the store's procedure. For an invoice, write to us. Your statutory rights of withdrawal and refund are not affected.",
      'When a trial or a subscription ends, the records become read-only. You can still sign in, view them and export them.',
    ],
  },
  {
    title: 'Your records',
    paragraphs: [
      "Recordings, documents, photos and signatures belong to the organisation. We store and process them only to provide the service, and do not train AI on them. A manager's documents stay with the site when the manager leaves.",
      'Work that a phone has not sent yet exists only on that phone, and is lost if the app is removed. Deleted records cannot be brought back. Export what the law requires you to keep.',
    ],
  },
  {
    title: 'AI drafts, hours and reports',
    paragraphs: [
      'Transcripts, drafts and reports are made by AI. They can be wrong or incomplete, so check a document before you make it final.',
      'Reports are reference material and do not replace a statutory risk assessment. Training hours are the sum of what was recorded, and are not a finding that a legal duty has been met. The forms follow official examples, but we cannot promise that an authority will accept a given record. Safety on site remains the duty of the employer.',
    ],
  },
  {
    title: 'What you must and must not do',
    paragraphs: [
      "Tell attendees before you record, and make sure that you may lawfully collect their voices, pictures and signatures. Remarks about a person's health need particular care, and may need their separate consent.",
      "Do not record a conversation that you are not part of, sign for someone else, or make a record of a meeting that did not take place. Do not upload unlawful material, try to reach another organisation's data, or disrupt the service.",
    ],
  },
  {
    title: 'Ending your use',
    paragraphs: [
      'You can delete your account at any time, in the app or on this website. A supervisor first transfers the role, or deletes the organisation with all of its records.',
      'We may restrict an account that seriously breaks these terms. We will give the reason and a chance to object, beforehand unless the matter is urgent.',
    ],
  },
  {
    title: 'Availability and liability',
    paragraphs: [
      'Maintenance and faults can interrupt the service. If we close it, we will give at least 30 days of notice, in which you can export your records, and will refund time that was paid for and not provided.',
      "We are liable under the law for damage that we cause intentionally or by negligence. We are not liable for damage caused by events beyond our control, or by a user's own fault.",
    ],
  },
  {
    title: 'Changes, law and contact',
    facts: {
      Operator: operator.name,
      Address: operator.address,
      Phone: operator.phone,
      'E-mail': operator.email,
    },
    paragraphs: [
      'We announce a change to these terms on this page 7 days before it applies, or 30 days before if it is to your disadvantage. If you do not agree, you can end your use.',
      'The law of the Republic of Korea applies, and disputes go to the court that its Civil Procedure Act names. If the Korean and English texts differ, the Korean one holds.',
    ],
  },
]
