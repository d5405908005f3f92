import en from './en/translation.json';
import es from './es/translation.json';
import ja from './ja/translation.json';

function listKeys(node, path = []) {
  if (typeof node === 'string') return [path.join('.')];
  return Object.entries(node)
    .flatMap(([key, child]) => listKeys(child, [...path, key]))
    .sort();
}

it('has every English key in Spanish', () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

it('has every English key but the singular forms in Japanese', () => {
  expect(listKeys(ja)).toEqual(listKeys(en).filter((key) => !key.endsWith('_one')));
});
