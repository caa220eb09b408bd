import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/common/Card';
import { ListRow } from '@/src/components/common/ListRow';
import { Section } from '@/src/components/common/Section';
import { confirmErase, signOut } from '@/src/services/account';
import { useDevice } from '@/src/store/useDevice';
import { EraseShopSheet } from './EraseShopSheet';

/** For an owner, a barber, and a user who has no shop. */
export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const email = useDevice((state) => state.email ?? '');
  const shop = useDevice((state) => state.book?.shop.name);
  const owner = useDevice((state) => state.book?.me.role === 'owner');
  const [erasingShop, setErasingShop] = useState(false);
  const title = t(shop ? 'settings.erase.data' : 'settings.erase.account');
  const warning = shop
    ? t('settings.erase.barber', { shop })
    : t('settings.erase.noShop', { email });
  return (
    <Section title={t('settings.account')}>
      <Card flush>
        <ListRow
          icon={LogOut}
          title={t('settings.signOut.action')}
          subtitle={email}
          trailing={null}
          onPress={signOut}
        />
        <ListRow
          danger
          icon={Trash}
          title={title}
          onPress={() =>
            owner ? setErasingShop(true) : confirmErase(title, warning)
          }
        />
      </Card>
      {erasingShop && shop && (
        <EraseShopSheet shop={shop} onClose={() => setErasingShop(false)} />
      )}
    </Section>
  );
}
