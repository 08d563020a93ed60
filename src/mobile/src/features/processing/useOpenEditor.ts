import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import type { Navigation } from '../../navigation/routes'

/** Leaves Processing for the editor, which is the screen below after Retry or an added recording. */
export function useOpenEditor(documentId: string): () => void {
  const navigation = useNavigation<Navigation>()
  return useCallback(() => {
    const { name, params = {} } = navigation.getState().routes.at(-2) ?? {}
    const isBelow =
      name === 'Document' && 'documentId' in params && params.documentId === documentId
    if (isBelow) navigation.goBack()
    else navigation.replace('Document', { documentId })
  }, [documentId, navigation])
}
