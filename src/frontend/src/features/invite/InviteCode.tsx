import { Check, Copy } from 'lucide-react'
import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import styles from './InviteCode.module.css'

export function InviteCode({ token }: { token: string }): ReactNode {
  const { t } = useTranslation('invite')
  const code = useRef<HTMLElement>(null)
  const [isCopied, setCopied] = useState(false)

  // A chat app's web view denies `navigator.clipboard`. If this fails too, the code is selected.
  function copy(): void {
    if (code.current) getSelection()?.selectAllChildren(code.current)
    setCopied(document.execCommand('copy'))
  }

  return (
    <figure className={styles.box}>
      <figcaption>{t('code')}</figcaption>
      <code ref={code}>{token.replace(/.{4}(?!$)/g, '$& ')}</code>
      <Button variant="neutral" aria-live="polite" onClick={copy}>
        {isCopied ? <Check size={20} /> : <Copy size={20} />}
        {t(isCopied ? 'copied' : 'copy')}
      </Button>
    </figure>
  )
}
