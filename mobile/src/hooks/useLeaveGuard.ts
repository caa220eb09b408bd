import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '@/src/i18n';
import { confirm } from '@/src/lib/dialog';
import { goBack } from '@/src/lib/navigation';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    danger: true,
  });

/**
 * Asks before a dirty form is left. The returned function leaves without
 * asking, for after a save: it runs `navigate`, or goes back.
 */
export function useLeaveGuard(dirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    saved.current = true;
    navigate();
  };
}
