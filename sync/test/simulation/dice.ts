import { Faker, base } from '@faker-js/faker';

/** Every choice in a run comes from here, so its seed repeats it. */
export function diceFor(seed) {
  const faker = new Faker({ locale: base });
  faker.seed(seed);
  return {
    int: (min, max) => faker.number.int({ min, max }),
    chance: (probability) => faker.number.float() < probability,
    pick: (items) =>
      items.length ? faker.helpers.arrayElement(items) : undefined,
    weighted: (choices) =>
      faker.helpers.weightedArrayElement(
        choices.map(([weight, value]) => ({ weight, value })),
      ),
    id: () => faker.string.uuid(),
  };
}
