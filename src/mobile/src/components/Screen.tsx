import { use, type ReactNode, type Ref } from 'react'
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useOnline } from '../device/useOnline'
import { ActionCard } from './ActionCard'
import { OfflineCard } from './OfflineCard'
import { ScreenBannersContext } from './screenBanners'
import { colors, space } from './theme'
import { TopBar, type TopBarProps } from './TopBar'
import { useRefresh } from './useRefresh'

interface Props extends TopBarProps {
  /** The screen's main buttons, in a card at the bottom. */
  actions?: ReactNode
  /** False when the child is a `List`, which scrolls and keeps the margins itself. */
  scroll?: boolean
  scrollRef?: Ref<ScrollView>
  onRefresh?(): Promise<unknown>
  /** What being offline means on this screen, or false where the content says so itself. */
  offline?: string | false
  children?: ReactNode
}

export function Screen({
  actions,
  scroll = true,
  scrollRef,
  onRefresh,
  offline,
  children,
  ...topBar
}: Props): ReactNode {
  const isOnline = useOnline()
  const banners = use(ScreenBannersContext)
  const refreshControl = useRefresh(onRefresh)

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <TopBar {...topBar} />
        {banners.map((Banner, index) => (
          <Banner key={index} />
        ))}
        {!isOnline && offline !== false && (
          <Pinned>
            <OfflineCard message={offline} />
          </Pinned>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            style={styles.fill}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {actions && <ActionCard>{actions}</ActionCard>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}

/** The margins for what stays above the scrolling content: a banner, a search field, filters. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.pinned}>{children}</View>
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  pinned: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
})
