import { View } from 'react-native';
import { t } from '../i18n/index.ts';
import { useColors } from './theme.ts';

export function UnreadDot() {
  const style = { width: 10, height: 10, borderRadius: 5, backgroundColor: useColors().accent };
  return <View role="img" aria-label={t('notifications.unread')} style={style} />;
}
