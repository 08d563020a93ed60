import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { Column } from './layout'
import { ListRow } from './ListRow'
import { space } from './theme'

interface Props {
  title: string
  summary: string
  children: ReactNode
}

export function Fold({ title, summary, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false)
  return (
    <View>
      <ListRow
        title={title}
        value={summary}
        aria-expanded={isOpen}
        trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.lg },
})
