import { starterItems } from '../../items/starterItems';
import { cardLines } from '../cardRules';
import { describeSkill } from '../skillDescriptions';
import { skillsAtHand, skillsByModule } from '../skillGroups';

const items = starterItems('', () => '')
  .filter((item) => item.kind === 'skill')
  .map((item) => ({ ...item, id: item.label }));
const today = '2027-01-06';
const lines = cardLines({ date: today, today, items, stored: null, touchedIds: [] });
const atHand = (recent, onCard) => skillsAtHand(lines, recent, onCard).map((line) => line.label);

test('the eight most used skills and those on the card show, in the card’s order', () => {
  const recent = [
    'archived',
    'GIVE',
    'TIPP',
    'Observe',
    'FAST',
    'STOP',
    'PLEASE',
    'ACCEPTS',
    'IMPROVE',
    'Describe',
  ];
  expect(atHand(recent, ['Wise Mind'])).toEqual([
    'Wise Mind',
    'Observe',
    'STOP',
    'TIPP',
    'ACCEPTS',
    'IMPROVE',
    'PLEASE',
    'GIVE',
    'FAST',
  ]);
  expect(atHand([], ['GIVE'])).toEqual(['Wise Mind', 'STOP', 'TIPP', 'GIVE']);
  expect(skillsByModule(lines).map((group) => group.lines.length)).toEqual([7, 9, 7, 4]);
});

test('every starter skill has a line of its own', () => {
  const descriptions = lines.map(describeSkill);
  expect(descriptions).not.toContain(null);
  expect(new Set(descriptions).size).toBe(27);
});

test('a line survives a rewording, and never describes something else', () => {
  const starter = (label) => describeSkill({ label, isCustom: false });
  expect(starter('tipp (cold water)')).toBe(starter('TIPP'));
  expect(starter('Self soothe')).toBe(starter('Self-Soothe'));
  expect(['Tipping', 'Walk the dog', 'Run fast'].map(starter)).toEqual([null, null, null]);
  expect(describeSkill({ label: 'Fast', isCustom: true })).toBeNull();
});
