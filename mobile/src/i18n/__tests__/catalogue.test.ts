import { t } from '..';
import * as en from '../en';

describe('plurals on Hermes, which has no Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  let tOnHermes;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      tOnHermes = jest.requireActual('..').t;
    });
  });

  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  it.each([
    [0, '0 requests'],
    [1, '1 request'],
    [2, '2 requests'],
    [21, '21 requests'],
  ])('counts %i as "%s"', (count, words) => {
    expect(tOnHermes('board.requests', { count })).toBe(words);
  });
});

it('has both forms of every plural', () => {
  const keys = Object.entries(en).flatMap(([group, texts]) =>
    Object.keys(texts).map((name) => `${group}.${name}`),
  );
  const stemsOf = (form) =>
    keys.filter((key) => key.endsWith(form)).map((key) => key.slice(0, -form.length));

  expect(stemsOf('_one')).toEqual(stemsOf('_other'));
});

it.each(["<b>Tom & Jo's</b>", '$& and $1', '$t(common.back)', '{{title}}', '{{when}}'])(
  'leaves the title %s as it was typed',
  (title) => {
    expect(t('board.next', { title, when: 'today' })).toBe(`Next: ${title}, today`);
  },
);
