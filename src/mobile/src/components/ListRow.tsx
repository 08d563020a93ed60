import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native'
import { AppText } from './AppText'
import { Icon, IconDisc } from './Icon'
import { colors, DISABLED_OPACITY, radius, sizes, space, type Tone } from './theme'

interface ContentProps {
  title: string
  /** Never cuts the title short, for one that the user agrees to. */
  fullTitle?: boolean
  subtitle?: string
  /** A second muted line, for facts that would otherwise break in the middle. */
  footnote?: string | false
  icon?: LucideIcon
  /** Colours the icon's disc. */
  tone?: Tone
  /** A red title, for a row that deletes. */
  destructive?: boolean
  /** Stands in the icon's place. */
  leading?: ReactNode
  /** Text or a badge across from the title. It drops below when there is no room. */
  value?: ReactNode
  /** Stands in the chevron's place; `null` for nothing. */
  trailing?: ReactNode
  /** Under the text, such as a progress bar. */
  children?: ReactNode
}

interface Props extends ContentProps, AccessibilityProps {
  onPress?(): void
  disabled?: boolean
  /** A button of its own at the end of the row, outside the row's pressable area. */
  accessory?: ReactNode
  /** The last of its group, with no line below. */
  last?: boolean
}

export function ListRow({
  title,
  fullTitle,
  subtitle,
  footnote,
  icon,
  tone,
  destructive,
  leading,
  value,
  trailing,
  children,
  onPress,
  disabled,
  accessory,
  last,
  ...accessibility
}: Props): ReactNode {
  const chevron = onPress && !accessory && <Icon icon={ChevronRight} color={colors.fieldBorder} />
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={destructive ? 'danger' : tone} /> : leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText
            variant="strong"
            color={destructive ? colors.danger : undefined}
            numberOfLines={fullTitle ? undefined : 3}
            style={styles.title}
          >
            {title}
          </AppText>
          {typeof value === 'string' ? (
            <AppText variant="muted" style={styles.title}>
              {value}
            </AppText>
          ) : (
            value
          )}
        </View>
        {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
        {!!footnote && <AppText variant="caption">{footnote}</AppText>}
        {children && <View style={styles.below}>{children}</View>}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  )

  return (
    <View style={[styles.row, last && styles.last]}>
      {onPress ? (
        <Pressable
          role="button"
          {...accessibility}
          disabled={disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.body,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View {...accessibility} style={styles.body}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  last: { borderBottomWidth: 0 },
  body: {
    flex: 1,
    minHeight: sizes.mainAction,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    // The pressed shade reaches past the text, which stays on the screen's margin.
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.strip },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
  below: { gap: space.sm, paddingTop: space.xs },
})
