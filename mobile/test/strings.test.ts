import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { t } from '@/src/i18n';
import { en } from '@/src/i18n/en';

const keysOf = (branch, prefix = '') =>
  Object.entries(branch).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(/_(zero|one|other)$/, '')
      : keysOf(value, `${prefix}${name}.`),
  );

const source = ['app', 'src']
  .flatMap((folder) =>
    readdirSync(join(__dirname, '..', folder), {
      recursive: true,
      withFileTypes: true,
    }),
  )
  .filter((entry) => entry.isFile())
  .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'utf8'))
  .join('\n');

test('every string is used', () => {
  const templates = [
    ...source.matchAll(/`([a-z]+\.(?:[\w.]|\$\{[^}]+\})+)`/g),
  ].map(([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '\\w+')}$`));
  const unused = keysOf(en).filter(
    (key) =>
      !source.includes(`'${key}'`) &&
      !templates.some((template) => template.test(key)),
  );
  expect(unused).toEqual([]);
});

test.each(["O'Brien & Sons", '{{name}}', '$t(common.save)', '<b>'])(
  'the name %s stays as typed',
  (name) => {
    expect(t('team.removal.title', { name })).toBe(`Remove ${name}?`);
  },
);
