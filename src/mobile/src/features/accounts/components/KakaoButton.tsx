import { KAKAO_SYMBOL } from '@musarok/domain/brand'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Path } from 'react-native-svg'
import { Button } from '../../../components/Button'

function KakaoSymbol({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={KAKAO_SYMBOL} fill={color} />
    </Svg>
  )
}

export function KakaoButton(props: { busy: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation('accounts')
  return <Button {...props} variant="kakao" icon={KakaoSymbol} label={t('signIn.kakao')} />
}
