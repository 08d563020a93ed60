import type { ReactNode } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { AppText } from '../../../components/AppText'
import type { Action } from '../../../components/Button'
import { Row } from '../../../components/layout'
import { colors, radius, sizes, space } from '../../../components/theme'

interface Props {
  links: (Action | false)[]
  /** For links that leave the app. */
  underlined?: boolean
}

/** A centred line of side ways, quieter than any button. */
export function QuietLinks({ links, underlined }: Props): ReactNode {
  return (
    <Row gap="none" style={styles.row}>
      {links.map(
        (link) =>
          link && (
            <Pressable
              key={link.label}
              role={underlined ? 'link' : 'button'}
              onPress={() => link.onPress()}
              style={({ pressed }) => [styles.link, pressed && styles.pressed]}
            >
              <AppText
                align="center"
                variant={underlined ? 'caption' : 'label'}
                style={underlined ? styles.underlined : styles.accent}
              >
                {link.label}
              </AppText>
            </Pressable>
          )
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', marginHorizontal: -space.md },
  link: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.strip },
  accent: { color: colors.accent },
  underlined: { textDecorationLine: 'underline' },
})
