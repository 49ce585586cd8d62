import {suggestRules} from '../../src/domain/automation';

test.each([
  [['Todo', 'In Progress', 'Done'], {opened: 'In Progress', merged: 'Done'}],
  [
    [
      'Ready',
      '🏗 In-progress',
      '👀 IN REVIEW',
      'Ready to ship',
      'Merged',
      'Done',
    ],
    {
      opened: '🏗 In-progress',
      ready_for_review: '👀 IN REVIEW',
      review_approved: 'Ready to ship',
      merged: 'Merged',
    },
  ],
  [['Not started', 'Not done', 'Preview', '完了'], {}],
])('statuses %j suggest %j', (names, expected) => {
  const rules = suggestRules(
    'PVT_1',
    names.map(name => ({id: name, name})),
  );
  expect(
    Object.fromEntries(rules.map(rule => [rule.event, rule.statusOptionId])),
  ).toEqual(expected);
});
