export const SAMPLE_PEOPLE = {
  sam: { name: 'Sam', bio: 'Owns too many board games and a very loud kettle.' },
  maya: { name: 'Maya', bio: 'Illustrator. Usually on the front steps with a flat white.' },
  priya: { name: 'Priya', bio: 'Nurse, runner and keeper of the score sheet.' },
  leo: { name: 'Leo', bio: 'Fixes bikes. Ask if you need a drill.' },
  noor: { name: 'Noor', bio: 'Product designer, desk by the big window. Always brings snacks.' },
  theo: { name: 'Theo', bio: 'Walks everywhere, slowly, with a beagle.' },
  kai: { name: 'Kai', bio: 'New in town and up for most things.' },
  zoe: { name: 'Zoë', bio: 'Climber. Will talk about bread.' },
};

export type SampleName = keyof typeof SAMPLE_PEOPLE;

export function emailOf(name: SampleName): string {
  return `${name}@stoopside.test`;
}

export const TEST_LOGINS = [
  { email: emailOf('sam'), story: 'admin of Maple Court; hosts a game, and a private dinner' },
  { email: emailOf('maya'), story: "member of Maple Court, invited to Sam's dinner" },
  { email: emailOf('priya'), story: "member of Maple Court, with a seat in Sam's game" },
  { email: emailOf('theo'), story: 'member of another community nearby' },
];
