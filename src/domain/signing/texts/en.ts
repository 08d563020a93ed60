import { commonErrors } from '../../api/commonErrors'
import type { SignTexts } from './ko'

export const en: SignTexts = {
  languageName: 'English',
  language: 'Language',
  title: 'Sign your attendance',
  types: { tbm: 'Toolbox meeting', training: 'Safety and health training' },
  name: 'Name',
  jobType: 'Job type',
  jobTypes: { nonOffice: 'Non-office', office: 'Office' },
  signature: 'Signature',
  signHere: 'Sign here with your finger',
  clear: 'Clear',
  suggestion: 'Suggestion (optional)',
  suggestionHint:
    'Anything that looks unsafe or could be better. The manager sees it with your name.',
  submit: 'Agree and sign',
  sending: 'Sending…',
  privacy: {
    title: 'Privacy notice',
    terms: [
      {
        label: 'Purpose',
        text: 'To record attendance at safety meetings and training, and to total training hours.',
      },
      {
        label: 'Items',
        text: 'Name, job type, signature, time of signing, suggestion, and a random number for the browser.',
      },
      {
        label: 'Period',
        text: 'Until the company deletes this record. Safety records are usually kept for 5 years.',
      },
      {
        label: 'Right to refuse',
        text: 'You may refuse. Your attendance is then not recorded here, so tell the site manager.',
      },
    ],
  },
  samePerson: {
    title: 'Same person?',
    message: 'Someone has already signed with this name.',
    yes: 'Yes, that was me',
    no: 'No, I am someone else',
    back: 'Change the name',
  },
  endings: {
    signed: { title: 'You have signed', message: 'Have a safe day at work.' },
    merged: { title: 'You have already signed', message: 'Your first signature is kept.' },
    expired: {
      title: 'This QR code has expired',
      message: 'Ask the site manager to show a new one.',
    },
    closed: {
      title: 'Signing is closed',
      message: 'If you have not signed yet, tell the site manager.',
    },
    unknown: {
      title: 'This link does not work',
      message: "Scan the site manager's QR code again.",
    },
  },
  problems: {
    name_blank: commonErrors.name_blank.en,
    job_type_missing: 'Choose a job type.',
    signature_blank: 'Draw your signature. A dot is not enough.',
    signature_too_long: 'This signature is too long. Clear it and sign again.',
    too_long: commonErrors.too_long.en,
    too_many_signatures: 'This document cannot take any more signatures.',
    too_many_tries: 'Too many signatures came at once. Send it again in a few minutes.',
    unreachable:
      'It could not be sent. Your signature is still here: check your connection and send it again.',
  },
}
