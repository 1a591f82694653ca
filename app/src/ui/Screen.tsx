import { NavigationContext } from '@react-navigation/native';
import { setStatusBarStyle } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, use, useEffect } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../api/index.ts';
import { t } from '../i18n/index.ts';
import { locked } from '../state/locked.ts';
import { IconButton } from './Button.tsx';
import { Icon } from './Icon.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { makeStyles, radius, size, space, useColors, useIsDark } from './theme.ts';
import { useRefresh } from './useRefresh.ts';

interface ScreenProps {
  title?: string;
  /** `band` is the aubergine header of a tab's first screen; `plain` is a pushed screen with a back arrow. */
  variant?: 'band' | 'plain';
  /** The screen's one key thing, drawn on the band. */
  band?: ReactNode;
  /** Icon buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The children scroll themselves and run edge to edge on the surface colour, as a `PagedList` does. */
  list?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({ title, variant = 'plain', band, actions, footer, list, onRefresh, children }: ScreenProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const refresh = useRefresh(onRefresh);
  const hasBand = variant === 'band';
  useStatusBar(hasBand ? 'light' : 'dark');
  // The tab bar already keeps a tab's screen clear of the home bar.
  const bottomInset = navigation?.getState().type === 'tab' ? 0 : insets.bottom;
  const keyThing = hasBand && band ? <View style={styles.band}>{band}</View> : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.bar, hasBand && styles.bandBar, { paddingTop: insets.top + (hasBand ? space.md : 6) }]}>
        {!hasBand && navigation?.canGoBack() && (
          <View style={styles.back}>
            <IconButton icon={ArrowLeft} mirrored label={t('common.back')} onPress={navigation.goBack} />
          </View>
        )}
        {title !== undefined && (
          <Text
            role="heading"
            variant={hasBand ? 'title' : 'heading'}
            color={hasBand ? 'onHeader' : 'ink'}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {actions}
      </View>
      <OfflineBanner onBand={hasBand} />
      <View style={[styles.fill, hasBand && styles.behindPage]}>
        {list ? (
          <>
            {keyThing}
            <View style={[styles.list, !footer && { paddingBottom: bottomInset }]}>{children}</View>
          </>
        ) : (
          <>
            <View style={styles.underOverscroll} />
            <ScrollView
              style={hasBand && styles.rounded}
              contentContainerStyle={styles.grow}
              keyboardShouldPersistTaps="handled"
              refreshControl={
                refresh && <RefreshControl {...refresh} tintColor={hasBand ? colors.onHeader : colors.muted} />
              }
            >
              <View style={hasBand && styles.behindPage}>
                {keyThing}
                <View style={hasBand ? styles.pageTop : styles.plainTop} />
              </View>
              <View style={[styles.page, { paddingBottom: space.section + (footer ? 0 : bottomInset) }]}>
                {children}
              </View>
            </ScrollView>
          </>
        )}
      </View>
      {footer ? <View style={[styles.footer, { paddingBottom: space.md + bottomInset }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

/** Screens stay mounted behind others, so each one sets the style again when it comes to the front. */
function useStatusBar(style: 'light' | 'dark'): void {
  const navigation = use(NavigationContext);
  const isLocked = locked.use();
  const shown = useIsDark() || isLocked ? 'light' : style;
  useEffect(() => {
    if (navigation?.isFocused() ?? true) setStatusBarStyle(shown);
    return navigation?.addListener('focus', () => setStatusBarStyle(shown));
  }, [navigation, shown]);
}

function OfflineBanner({ onBand }: { onBand: boolean }) {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View style={[styles.bannerMargin, onBand && styles.behindPage]}>
      <View role="status" style={styles.banner}>
        <Icon icon={WifiOff} color="warning" size={18} />
        <Stack row wrap grow style={{ columnGap: space.sm }}>
          <Text variant="caption" strong color="warning">
            {t('common.offline')}
          </Text>
          <Text variant="caption" color="warning">
            {t('common.offlineHint')}
          </Text>
        </Stack>
      </View>
    </View>
  );
}

const topCorners = { borderTopLeftRadius: radius.page, borderTopRightRadius: radius.page } as const;

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: space.edge, paddingEnd: space.sm, paddingBottom: 6 },
  bandBar: { backgroundColor: colors.header, paddingBottom: space.md },
  back: { marginStart: -space.md, marginEnd: space.xs },
  title: { flex: 1, paddingVertical: (size.target - 32) / 2 },
  band: { paddingHorizontal: space.edge, paddingBottom: space.edge, gap: space.lg },
  behindPage: { backgroundColor: colors.header },
  underOverscroll: { position: 'absolute', top: '50%', bottom: 0, width: '100%', backgroundColor: colors.ground },
  rounded: topCorners,
  pageTop: { ...topCorners, height: radius.page, backgroundColor: colors.ground },
  plainTop: { height: space.sm },
  page: {
    flexGrow: 1,
    gap: space.section,
    paddingHorizontal: space.edge,
    backgroundColor: colors.ground,
  },
  list: { ...topCorners, flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.edge,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  bannerMargin: { paddingHorizontal: space.edge, paddingBottom: space.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.warningTint,
  },
}));
