import type { NewShop } from '@barbershop/rules/schemas/shops';
import { t } from '@/src/i18n';
import { confirm } from '@/src/lib/dialog';
import { toast, toastError } from '@/src/lib/toast';
import { device } from '@/src/services/device';

let createdShop = false;

export async function createShop(shop: NewShop): Promise<void> {
  // Set first: the shop may open before the request's promise settles.
  createdShop = true;
  await device.createShop(shop).catch((error: unknown) => {
    createdShop = false;
    throw error;
  });
}

/** True once, for the shop that this device has just created. */
export function claimNewShop(): boolean {
  const created = createdShop;
  createdShop = false;
  return created;
}

export async function signOut(): Promise<void> {
  const count = device.state.unsynced.size;
  const agreed =
    count === 0 ||
    (await confirm({
      title: t('settings.signOut.title', { count }),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.confirm'),
      cancelLabel: t('settings.signOut.stay'),
    }));
  if (agreed) await device.signOut().catch(toastError);
}

/** An owner names the shop, and keeps the sign-in unless `accountToo`. */
export async function eraseMyData(
  body: Parameters<typeof device.deleteMyData>[0],
): Promise<void> {
  await device.deleteMyData(body);
  toast(t('settings.erase.done'));
}

export async function confirmErase(
  title: string,
  message: string,
): Promise<void> {
  const confirmLabel = t('settings.erase.confirm');
  if (await confirm({ title, message, confirmLabel, danger: true }))
    await eraseMyData({}).catch(toastError);
}
