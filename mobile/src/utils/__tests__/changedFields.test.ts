import { changedFields } from '../changedFields';

it('leaves out a field that kept its value', () => {
  expect(changedFields({ name: 'Ada', bio: 'Hi' }, { name: 'Ada', bio: 'Hello' })).toEqual({
    bio: 'Hello',
  });
});

it('counts a cleared field as a change', () => {
  expect(changedFields({ bio: 'Hi' }, { bio: null })).toEqual({ bio: null });
});
