import type { Invite } from '@barbershop/rules/records';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { toastError } from '@/src/lib/toast';
import { device } from '@/src/services/device';
import { InviteSheet } from './InviteSheet';

export function InviteButton(): ReactElement {
  const { t } = useTranslation();
  const [invite, setInvite] = useState<Invite | null>(null);
  const [busy, setBusy] = useState(false);

  async function create(): Promise<void> {
    setBusy(true);
    await device
      .request<Invite>({ method: 'POST', path: '/invites', body: {} })
      .then(setInvite, toastError);
    setBusy(false);
  }

  return (
    <>
      <Button
        icon={UserPlus}
        label={t('team.invite.action')}
        busy={busy}
        onPress={create}
      />
      {invite && (
        <InviteSheet invite={invite} onClose={() => setInvite(null)} />
      )}
    </>
  );
}
