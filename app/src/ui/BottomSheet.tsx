import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n/index.ts';
import { locked } from '../state/locked.ts';
import { IconButton } from './Button.tsx';
import { Text } from './Text.tsx';
import { makeStyles, radius, size, space } from './theme.ts';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  /** Called for the close button, a tap outside and Android's back button. */
  onClose: () => unknown;
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({ visible, title, onClose, footer, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLocked = locked.use();
  return (
    <Modal
      visible={visible && !isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => void onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.section }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }]}>
          <View style={styles.bar}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} color="muted" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
    backgroundColor: colors.surface,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingTop: space.md,
    paddingStart: space.edge,
  },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.edge, paddingBottom: space.sm },
  footer: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.edge },
}));
