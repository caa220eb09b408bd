import type { Member } from '@barbershop/rules/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { Card } from '@/src/components/common/Card';
import { FormField } from '@/src/components/common/FormField';
import { FormToggle } from '@/src/components/common/FormToggle';
import { Screen } from '@/src/components/common/Screen';
import { YourNameField } from '@/src/components/shop/YourNameField';
import { useMemberForm } from '@/src/hooks/team/useMemberForm';
import { useBook } from '@/src/hooks/useBook';
import { toastError } from '@/src/lib/toast';
import { removeBarber } from '@/src/services/team';
import { WorkingHours } from './WorkingHours';

export function MemberEditor({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const me = useBook((book) => book.me);
  const { form, saveMember } = useMemberForm(member);
  const { control } = form;
  const isMe = member.id === me.id;
  return (
    <Screen
      back
      title={isMe ? t('team.profile') : member.displayName}
      subtitle={t(`team.role.${member.role}`)}
      footer={
        <Button
          label={t('common.save')}
          busy={form.busy}
          onPress={saveMember}
        />
      }
    >
      {isMe ? (
        <YourNameField control={control} name="displayName" />
      ) : (
        <FormField
          control={control}
          name="displayName"
          label={t('team.name')}
          autoCapitalize="words"
        />
      )}
      {me.role === 'owner' && (
        <Card>
          <FormToggle
            control={control}
            name="bookable"
            label={t(isMe ? 'shop.takesClients' : 'team.takesClients')}
            hint={isMe ? t('shop.takesClientsHint') : undefined}
          />
        </Card>
      )}
      <WorkingHours control={control} />
      {!isMe && (
        <Button
          kind="dangerGhost"
          label={t('team.remove')}
          onPress={() => removeBarber(member).catch(toastError)}
        />
      )}
    </Screen>
  );
}
