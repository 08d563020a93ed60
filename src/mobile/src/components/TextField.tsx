import type { LucideIcon } from 'lucide-react-native'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState, type ReactNode, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { AppText } from './AppText'
import { boxStyles, Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { colors, fonts, maxTextScale, space } from './theme'

const FONT_SIZE = 17

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const

/** The keypad and the autofill for each kind of value. */
const KINDS = {
  text: {},
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
  number: { inputMode: 'numeric' },
  search: { ...VERBATIM, enterKeyHint: 'search' },
} satisfies Record<string, TextInputProps>

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'editable'> {
  ref?: Ref<TextInput>
  kind?: keyof typeof KINDS
  icon?: LucideIcon
  /** A unit after the value. */
  suffix?: string
  /** A plain `IconButton` at the end of the box. */
  trailing?: ReactNode
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  kind = 'text',
  icon,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation()
  const [isFocused, setFocused] = useState(false)
  const [isRevealed, setRevealed] = useState(false)
  const isSecret = kind === 'password' || kind === 'newPassword'
  const button = isSecret ? (
    <IconButton
      plain
      icon={isRevealed ? EyeOff : Eye}
      label={t(isRevealed ? 'password.hide' : 'password.show')}
      onPress={() => setRevealed(!isRevealed)}
    />
  ) : (
    trailing
  )

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          !!error && boxStyles.invalid,
          input.readOnly && boxStyles.locked,
        ]}
      >
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          lineBreakStrategyIOS="hangul-word"
          maxFontSizeMultiplier={maxTextScale(FONT_SIZE)}
          // Long text grows the field, and the screen scrolls.
          scrollEnabled={!input.multiline}
          {...KINDS[kind]}
          {...input}
          onFocus={(event) => {
            setFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {!!suffix && <AppText variant="muted">{suffix}</AppText>}
        {button && <View style={styles.button}>{button}</View>}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    fontSize: FONT_SIZE,
    color: colors.text,
  },
  multiline: { lineHeight: 25, textAlignVertical: 'top' },
  button: { marginRight: -space.md },
})
