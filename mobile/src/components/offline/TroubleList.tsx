import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Screen } from '@/src/components/common/Screen';
import { Text } from '@/src/components/common/Text';
import { t } from '@/src/i18n';
import { goBack } from '@/src/lib/navigation';
import { dismissToast } from '@/src/lib/toast';

interface Props {
  title: string;
  intro: string;
  empty: { title: string; message: string };
  children: ReactElement[];
}

/** A screen of cards that the barber works through until none is left. */
export function TroubleList({
  title,
  intro,
  empty,
  children,
}: Props): ReactElement {
  // The toast that led here would only cover the list.
  useEffect(dismissToast, []);
  return (
    <Screen back title={title}>
      {children.length ? (
        <Text color="soft">{intro}</Text>
      ) : (
        <EmptyState icon={CircleCheck} {...empty}>
          <Button
            small
            kind="secondary"
            label={t('common.done')}
            onPress={goBack}
          />
        </EmptyState>
      )}
      {children}
    </Screen>
  );
}
