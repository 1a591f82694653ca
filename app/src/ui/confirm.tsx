import { Alert } from 'react-native';
import { t } from '../i18n/index.ts';
import type { Question } from './question.ts';

export function confirm({ title, message, action, cancel, destructive }: Question): Promise<boolean> {
  return new Promise((answer) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancel ?? t('common.cancel'), style: 'cancel', onPress: () => answer(false) },
        { text: action, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}

/** A phone draws its own dialog. */
export const ConfirmHost = () => null;
