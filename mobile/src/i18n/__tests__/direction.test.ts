import { t } from '..';
import { dotted } from '../../utils/words';

describe('a right-to-left name is isolated', () => {
  it('in a sentence', () => {
    expect(t('crew.removed', { name: 'مريم' })).toBe(
      '\u200e\u2068مريم\u2069 is no longer in your Crew',
    );
  });

  it('in a line of facts', () => {
    expect(dotted('مريم', '3 km')).toBe('\u200e\u2068مريم\u2069 · 3 km');
  });
});
