import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { isScreenOf, type Navigation } from '../../navigation/routes'

/** Leaves Processing for the editor, which is the screen below after Retry or an added recording. */
export function useOpenEditor(documentId: string): () => void {
  const navigation = useNavigation<Navigation>()
  return useCallback(() => {
    const below = navigation.getState().routes.at(-2)
    if (isScreenOf(below, 'Document', documentId)) navigation.goBack()
    else navigation.replace('Document', { documentId })
  }, [documentId, navigation])
}
