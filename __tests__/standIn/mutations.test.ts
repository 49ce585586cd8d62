import {errorTypes, start} from './fixtures';

async function startOnItem(name = 'orbit/app#420') {
  const caller = await start();
  const item = caller.github.item('Orbit 2.0', name);
  const ids = {projectId: item.project.id, itemId: item.id};
  const field = fieldName => caller.github.field(item.project, fieldName);
  const write = (fieldName, value) =>
    caller.mutate('updateProjectV2ItemFieldValue', {
      ...ids,
      fieldId: field(fieldName).id,
      value,
    });
  return {...caller, item, ids, field, write};
}

describe('field values', () => {
  test.each([
    ['Notes', () => ({text: 'Ask Lena'}), 'Ask Lena'],
    ['Estimate', () => ({number: 0}), 0],
    ['Target date', () => ({date: '2027-02-28'}), '2027-02-28'],
    ['Status', ({options}) => ({singleSelectOptionId: options[1].id}), 'Doing'],
    [
      'Platforms',
      ({options}) => ({multiSelectOptionIds: [options[2].id]}),
      ['Web'],
    ],
    [
      'Iteration',
      ({iterations}) => ({iterationId: iterations[0].id}),
      'Sprint 11',
    ],
  ])('%s can be set and cleared', async (name, valueFor, shown) => {
    const {github, item, ids, field, write, mutate} = await startOnItem();
    await write(name, valueFor(field(name)));
    expect(github.fieldValue(item, name)).toEqual(shown);
    await mutate('clearProjectV2ItemFieldValue', {
      ...ids,
      fieldId: field(name).id,
    });
    expect(github.fieldValue(item, name)).toBeNull();
  });

  test.each([
    ['Status', {singleSelectOptionId: 'gone'}],
    ['Status', {text: 'Doing'}],
    ['Estimate', {number: 0.123456789}],
    ['Estimate', {number: 1, text: '1'}],
    ['Target date', {date: '2027-02-30'}],
    ['Iteration', {iterationId: 'gone'}],
    ['Labels', {text: 'bug'}],
  ])('%s refuses %j', async (name, value) => {
    const {item, write} = await startOnItem();
    expect(errorTypes(await write(name, value))).toEqual(['VALIDATION']);
    expect(item.values.size).toBe(0);
  });

  test('an issue field is written through the issue alone', async () => {
    const {github, item, field, write, mutate} = await startOnItem();
    const {id: fieldId, options} = field('Urgency').issueField;
    const value = {singleSelectOptionId: options[1].id};
    expect(errorTypes(await write('Urgency', value))).toEqual(['VALIDATION']);
    await mutate('setIssueFieldValue', {
      issueId: item.content.id,
      issueFields: [{fieldId, ...value}],
    });
    expect(github.fieldValue(item, 'Urgency')).toBe('Soon');
  });

  test('a value moves the stamps of item and project, but not of the issue', async () => {
    const {item, write} = await startOnItem();
    const stamps = () =>
      [item, item.project, item.content].map(({updatedAt}) => updatedAt);
    const before = stamps();
    await write('Estimate', {number: 2});
    expect(stamps().map((stamp, index) => stamp > before[index])).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('items', () => {
  test('an archived item leaves the list and takes no values', async () => {
    const {item, ids, write, mutate, read} = await startOnItem();
    await mutate('archiveProjectV2Item', ids);
    expect(
      (await read(item.project, 'items { totalCount }')).items.totalCount,
    ).toBe(33);
    expect(errorTypes(await write('Estimate', {number: 2}))).toEqual([
      'VALIDATION',
    ]);
  });

  test('adding what is there already gives the same item', async () => {
    const {item, mutate} = await startOnItem();
    const {data} = await mutate(
      'addProjectV2ItemById',
      {projectId: item.project.id, contentId: item.content.id},
      'item { id }',
    );
    expect(data.result.item.id).toBe(item.id);
  });

  test('an item moves to the top, or after another', async () => {
    const {item, ids, mutate} = await startOnItem();
    await mutate('updateProjectV2ItemPosition', ids);
    expect(item.project.items.indexOf(item)).toBe(0);
    await mutate('updateProjectV2ItemPosition', {
      ...ids,
      afterId: item.project.items[2].id,
    });
    expect(item.project.items.indexOf(item)).toBe(2);
  });

  test('a draft is edited by its content id, and keeps its item as an issue', async () => {
    const {github, item, mutate} = await startOnItem(
      'Decide on the pricing page layout',
    );
    const rename = draftIssueId =>
      mutate('updateProjectV2DraftIssue', {draftIssueId, title: 'Pricing'});
    expect(errorTypes(await rename(item.id))).toEqual(['NOT_FOUND']);
    await rename(item.content.id);
    await mutate('convertProjectV2DraftIssueItemToIssue', {
      itemId: item.id,
      repositoryId: github.repository('orbit/docs').id,
    });
    expect(github.item(item.project, 'orbit/docs#61').content.title).toBe(
      'Pricing',
    );
    expect(github.fieldValue(item, 'Status')).toBe('Todo');
  });
});

describe('issues and pull requests', () => {
  test.each([
    ['a blank title', {title: ' '}],
    ['a long title', {title: 'a'.repeat(257)}],
    ['a long body', {title: 'Fine', body: 'a'.repeat(65_537)}],
  ])('an issue with %s is refused', async (_, text) => {
    const {github, mutate} = await start();
    expect(
      errorTypes(
        await mutate('createIssue', {
          repositoryId: github.repository('orbit/app').id,
          ...text,
        }),
      ),
    ).toEqual(['UNPROCESSABLE']);
  });

  test('labels are added and removed singly, and only from the same repository', async () => {
    const {github, mutate} = await start();
    const issue = github.issue('orbit/app#412');
    const change = (name, {id}) =>
      mutate(name, {labelableId: issue.id, labelIds: [id]});
    await change('addLabelsToLabelable', github.addLabel('orbit/app', 'sync'));
    await change('removeLabelsFromLabelable', issue.labels[0]);
    expect(
      errorTypes(
        await change(
          'addLabelsToLabelable',
          github.addLabel('orbit/api', 'foreign'),
        ),
      ),
    ).toEqual(['NOT_FOUND']);
    expect(issue.labels.map(({name}) => name)).toEqual(['P1', 'sync']);
  });

  test('an issue takes one of its organization’s types, or none', async () => {
    const {github, mutate} = await start();
    const issue = github.issue('orbit/app#412');
    const setType = login =>
      mutate('updateIssueIssueType', {
        issueId: issue.id,
        issueTypeId: login && github.organization(login).issueTypes[0].id,
      });
    expect(errorTypes(await setType('open-atlas'))).toEqual(['NOT_FOUND']);
    await setType('orbit');
    expect(issue.issueType.name).toBe('Task');
    await setType(null);
    expect(issue.issueType).toBeNull();
  });

  test('a reader edits their own issue, but assigns nobody and edits no other', async () => {
    const {github, mutate} = await start();
    const {id} = github.addIssue('open-atlas/tiles', {title: 'Mine'});
    expect(errorTypes(await mutate('updateIssue', {id, body: 'More'}))).toEqual(
      [],
    );
    expect(
      errorTypes(
        await mutate('addAssigneesToAssignable', {
          assignableId: id,
          assigneeIds: [github.viewer.id],
        }),
      ),
    ).toEqual(['FORBIDDEN']);
    expect(
      errorTypes(
        await mutate('updateIssue', {
          id: github.issue('open-atlas/tiles#1').id,
          body: 'More',
        }),
      ),
    ).toEqual(['FORBIDDEN']);
  });

  test.each([
    ['approves one’s own work', 'orbit/app#433', {event: 'APPROVE'}],
    [
      'asks for changes without a word',
      'orbit/api#91',
      {event: 'REQUEST_CHANGES'},
    ],
    [
      'names a foreign commit',
      'orbit/api#91',
      {event: 'APPROVE', commitOID: 'f'.repeat(40)},
    ],
  ])('a review that %s is refused', async (_, pull, input) => {
    const {github, mutate} = await start();
    expect(
      errorTypes(
        await mutate('addPullRequestReview', {
          pullRequestId: github.pull(pull).id,
          ...input,
        }),
      ),
    ).toEqual(['UNPROCESSABLE']);
  });

  test('a review stays with the commit that was read, and answers the request', async () => {
    const {github, mutate} = await start();
    const pull = github.pull('orbit/app#431');
    const oid = pull.headRefOid;
    github.pushCommit(pull);
    const {data} = await mutate(
      'addPullRequestReview',
      {pullRequestId: pull.id, event: 'APPROVE', commitOID: oid},
      'pullRequestReview { state commit { oid } }',
    );
    expect(data.result.pullRequestReview).toEqual({
      state: 'APPROVED',
      commit: {oid},
    });
    expect(pull.reviewers).toHaveLength(0);
  });
});
