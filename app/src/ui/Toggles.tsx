import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Switch } from '../device/Switch';
import { Icon } from './Icon.tsx';
import { Row, type RowProps } from './Row.tsx';
import { Touchable } from './Touchable.tsx';
import { makeStyles, useColors } from './theme.ts';

interface Toggle {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

type ToggleRowProps = Toggle & Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'titleLines'>;

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, disabled, ...row }: ToggleRowProps) {
  const colors = useColors();
  const track = value ? colors.accent : colors.idle;
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      disabled={disabled}
      staysClear
      onPress={() => onChange(!value)}
    >
      <Row
        {...row}
        accessory={
          <View style={disabled && { opacity: 0.4 }}>
            <Switch on={value} trackColor={track} thumbColor={colors.surface} />
          </View>
        }
      />
    </Touchable>
  );
}

/** The box alone, for a row that is itself the checkbox. */
function CheckMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon icon={Check} color="onAccent" size={18} />}
    </View>
  );
}

/** With `radio`, one of several exclusive choices. */
export function CheckRow({ value, onChange, disabled, radio, ...row }: ToggleRowProps & { radio?: boolean }) {
  return (
    <Touchable
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(radio || !value)}
    >
      <Row {...row} accessory={<CheckMark checked={value} />} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles((colors) => ({
  box: { ...centred, width: 24, height: 24, borderRadius: 12, borderWidth: 1.5, borderColor: colors.idle },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
