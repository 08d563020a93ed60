import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import type { ReactNode, Ref } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Column } from './layout'
import { SkeletonRows } from './SkeletonRows'
import { space } from './theme'
import { useRefresh } from './useRefresh'

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>
  /** Scrolls with the rows. A field that must keep the focus goes into `Pinned` instead. */
  header?: ReactNode
  /** Fills the room when there are no rows: a `QueryState` or an `EmptyState`. */
  empty?: ReactNode
  loadingMore?: boolean
  onRefresh?(): Promise<unknown>
}

/** A list of any length, as the child of a `Screen` that does not scroll. */
export function List<Item>({
  header,
  empty,
  loadingMore,
  onRefresh,
  ...props
}: Props<Item>): ReactNode {
  const refreshControl = useRefresh(onRefresh)
  const top = header ? (
    <Column gap="lg" style={styles.header}>
      {header}
    </Column>
  ) : null

  if (!props.data?.length) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.grow]}
      >
        {top}
        {empty}
      </ScrollView>
    )
  }
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first row would arrive above the visible ones, unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={top}
      ListFooterComponent={loadingMore ? <SkeletonRows count={2} /> : null}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  grow: { flexGrow: 1 },
  header: { paddingVertical: space.sm },
})
