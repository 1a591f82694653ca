import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';
import { DateInput } from '../device/DateInput';
import { INPUT_ALIGN } from '../device/typography';
import { currencySign, formatDay, t } from '../i18n/index.ts';
import { IconButton } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { fonts, Text } from './Text.tsx';
import { enlarged } from './text-scale';
import { makeStyles, radius, size, space, TEXT_SCALE_LIMITS, TYPE, useColors } from './theme.ts';

interface FieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  error?: string;
  hint?: string;
}

type FrameProps = Pick<FieldProps, 'label' | 'error' | 'hint'> & { focused?: boolean; children: ReactNode };

function Frame({ label, error, hint, focused, children }: FrameProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="caption" strong color="muted">
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.refused]}>{children}</View>
      {(error ?? hint) !== undefined && (
        <Text variant="caption" role={error ? 'alert' : undefined} color={error ? 'negative' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

interface TextFieldProps extends FieldProps, Omit<TextInputProps, keyof FieldProps | 'style'> {
  /** Hides what is typed, with a button that shows it. */
  secret?: boolean;
  /** A unit after the text. */
  suffix?: string;
  /** Buttons inside the box, after the text. */
  buttons?: ReactNode;
  /** Heading-sized, for the figure that a screen is about. */
  large?: boolean;
  ref?: Ref<TextInputInstance>;
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, onChange, onBlur, secret, suffix, buttons, large, ...input } = props;
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Frame label={label} error={error} hint={hint} focused={focused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={TEXT_SCALE_LIMITS[large ? 'title' : 'body']}
        {...(secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
        {...input}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, large ? [fonts.strong, styles.large] : fonts.regular, input.multiline && styles.tall]}
      />
      {suffix !== undefined && (
        <Text color="muted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {buttons}
      {secret && (
        <IconButton
          icon={revealed ? EyeOff : Eye}
          color="muted"
          label={t(revealed ? 'common.hideText' : 'common.showText')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </Frame>
  );
}

/** Holds the text as typed; `rules.amount` or `parseAmount` reads it. For a percentage, pass `suffix="%"`. */
export function AmountField(props: TextFieldProps) {
  return <TextField inputMode="decimal" autoComplete="off" maxLength={24} suffix={currencySign()} {...props} />;
}

/** The value is a day, `2027-01-31`, or empty. */
export function DateField({ label, error, hint, value, onChange, onBlur }: FieldProps) {
  const styles = useStyles();
  return (
    <Frame label={label} error={error} hint={hint}>
      <DateInput
        label={label}
        day={value}
        text={value ? formatDay(value) : t('common.chooseDate')}
        textStyle={[styles.input, fonts.regular]}
        onChange={(day) => {
          onChange(day);
          onBlur?.();
        }}
      />
    </Frame>
  );
}

/** With `onBand`, drawn for the aubergine header. */
export function SearchField(props: Pick<FieldProps, 'label' | 'value' | 'onChange'> & { onBand?: boolean }) {
  const { label, value, onChange, onBand } = props;
  const styles = useStyles();
  const colors = useColors();
  const quiet = onBand ? 'onHeaderMuted' : 'muted';
  return (
    <View style={[styles.search, onBand && styles.searchOnBand]}>
      <Icon icon={Search} color={quiet} size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[quiet]}
        value={value}
        onChangeText={onChange}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={100}
        maxFontSizeMultiplier={TEXT_SCALE_LIMITS.body}
        style={[styles.input, fonts.regular, styles.searchInput, onBand && { color: colors.onHeader }]}
      />
      {value !== '' && <IconButton icon={X} color={quiet} label={t('common.clear')} onPress={() => onChange('')} />}
    </View>
  );
}

/** An input takes no line height, which would push its text off centre on iOS. */
function typed(variant: keyof typeof TYPE) {
  const type = { fontSize: TYPE[variant].fontSize };
  return enlarged(type, TEXT_SCALE_LIMITS[variant]) ?? type;
}

/** An outline thickens the border without moving the text. */
const ring = (color: string) =>
  ({ borderColor: color, outlineColor: color, outlineStyle: 'solid', outlineWidth: 1 }) as const;

/** A phone ends a placeholder that is too long this way by itself. */
const ELLIPSIS = Platform.select<object>({ web: { textOverflow: 'ellipsis' } });

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.button,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.idle,
    backgroundColor: colors.surface,
  },
  focused: ring(colors.accent),
  refused: ring(colors.negative),
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    ...typed('body'),
    color: colors.ink,
    textAlign: INPUT_ALIGN,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: typed('title'),
  tall: { minHeight: 88, textAlignVertical: 'top' },
  suffix: { paddingEnd: 14 },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingStart: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.wash,
  },
  searchOnBand: { backgroundColor: colors.headerWash },
  searchInput: { paddingHorizontal: 10, ...ELLIPSIS },
}));
