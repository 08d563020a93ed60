import type { ReactNode } from 'react'
import { API_PATH, MAILBOX_PATH } from '../../protocol'
import { sendSignal } from '../../signals'

export function LinksPanel(): ReactNode {
  return (
    <>
      <div className="buttons">
        <a className="button" href={MAILBOX_PATH} target="_blank">
          Mailbox
        </a>
        <a className="button" href={`${API_PATH}/`} target="_blank">
          Website
        </a>
      </div>
      <form
        className="buttons"
        action={(form) => sendSignal('link', String(form.get('link')).trim())}
      >
        <input
          name="link"
          type="url"
          required
          aria-label="A link to open in the app"
          placeholder="Paste an invite link"
        />
        <button>Open in app</button>
      </form>
    </>
  )
}
