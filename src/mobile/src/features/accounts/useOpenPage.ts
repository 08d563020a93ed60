import { PAGES, type PageName } from '@musarok/domain/website/pages'
import { toastError } from '../../components/feedback'
import { useDevice } from '../../device/context'
import { useLanguage } from '../../i18n/i18n'

/** Opens a page of the website in the browser, in the app's language. */
export function useOpenPage(): (page: PageName) => void {
  const { links, serverUrl } = useDevice()
  const language = useLanguage()
  return (page) => void links.open(`${serverUrl}${PAGES[page]}?lang=${language}`).catch(toastError)
}
