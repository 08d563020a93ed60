import type { CalendarDate } from '@musarok/domain/calendar'
import type { Language } from '@musarok/domain/language'
import type { ComponentType } from 'react'

export type Unsubscribe = () => void

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number
  /** A JS timer, which may not fire while the screen is off. */
  after(milliseconds: number, run: () => void): Unsubscribe
}

export interface Lifecycle {
  /** The app is in front and the screen is on. */
  isActive(): boolean
  onChange(listener: (active: boolean) => void): Unsubscribe
}

export interface Display {
  /** While true, the screen neither dims nor locks by itself. */
  setKeptOn(isKeptOn: boolean): void
}

/** Small values. A write has reached the disk when it returns. */
export interface Storage {
  get(key: string): string | undefined
  set(key: string, value: string): void
  remove(key: string): void
  keys(): string[]
}

/** A rejection means "cannot be read now", never "signed out". */
export interface Secrets {
  get(key: string): Promise<string | undefined>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}

/** A hint only: a request is what proves that the server can be reached. */
export interface Network {
  isOnline(): boolean
  onChange(listener: (online: boolean) => void): Unsubscribe
}

export type PermissionName = 'microphone' | 'camera'
/** After `blocked` the system no longer asks, and only its settings can grant it. */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked'

export interface Permissions {
  request(name: PermissionName): Promise<PermissionAnswer>
  openSettings(): Promise<void>
  /** Android's battery optimisation may end a recording in the pocket. */
  isBatteryRestricted(): Promise<boolean>
  openBatterySettings(): Promise<void>
}

export interface Links {
  /** The link that launched the app. */
  initial(): Promise<string | null>
  onOpen(listener: (url: string) => void): Unsubscribe
  /** Opens the system's browser, mail or phone app. */
  open(url: string): Promise<void>
}

export interface DatePickerProps {
  visible: boolean
  value: CalendarDate
  language: Language
  labels: { title: string; confirm: string; cancel: string }
  onPick(date: CalendarDate): void
  onCancel(): void
}
export type DatePicker = ComponentType<DatePickerProps>

export interface Notifier {
  requestPermission(): Promise<boolean>
  /** Also vibrates, so that it is felt in a pocket when notifications are denied. */
  show(title: string, body: string): Promise<void>
}
