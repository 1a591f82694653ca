import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from '../i18n/index.ts';
import { confirm } from '../ui/index.ts';

/** Asks before the back button or gesture throws away what was typed. */
export function useDiscardGuard(dirty: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(dirty, async ({ data }) => {
    const discard = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
