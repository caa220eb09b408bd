import { parseAmount } from './money';
import type { Service } from './records';
import { patched, touched, type Scene } from './scene';
import type { NewService, ServicePatch } from './schemas/services';
import { iso } from './time';

export const createService = (
  input: NewService & { id: string },
  scene: Scene,
): Service => ({
  id: input.id,
  shopId: scene.shop.id,
  name: input.name,
  price: parseAmount(input.price, scene.shop.currency, 'price'),
  durationMin: input.durationMin,
  archived: input.archived ?? false,
  updatedAt: iso(scene.at),
});

export const changeService = (
  current: Service,
  { name, price, durationMin, archived }: ServicePatch,
  scene: Scene,
): Service =>
  patched(current, {
    name,
    durationMin,
    archived,
    price:
      price === undefined
        ? undefined
        : parseAmount(price, scene.shop.currency, 'price'),
    updatedAt: touched(current, scene),
  });
