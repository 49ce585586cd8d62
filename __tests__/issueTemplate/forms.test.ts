import {formBody, formProblem} from '../../src/domain/issueTemplate/answers';
import {folderOf, readFile} from '../../src/domain/issueTemplate/readFolder';
import {
  withAnswers,
  withoutTemplate,
  withTemplate,
} from '../../src/domain/issueTemplate/newItem';
import {unsentTextsIn} from '../../src/domain/unsentText';

const FORM = `name: Leak
description: Water where none should be
title: "[Leak] "
labels: [bug, roof work]
assignees: ["@ravi"]
type: Bug
body:
  - type: markdown
    attributes:
      value: |
        Put a bucket under it.
        Then write.
  - type: input
    id: constructor
    attributes: {label: Where}
    validations: {required: true}
  - type: textarea
    attributes: {label: Steps, value: "1."}
  - type: textarea
    attributes: {label: Log, render: shell}
  - type: dropdown
    attributes: {label: Version, options: [1.10, 2.0], default: 0}
  - type: dropdown
    attributes: {label: Urgent, options: [Yes, No]}
  - type: dropdown
    attributes: {label: Rooms, multiple: true, options: [Hall, Loft, Shed]}
  - type: upload
    attributes: {label: Photo}
  - type: checkboxes
    attributes:
      label: Checks
      options: [{label: I looked, required: true}, {label: I can help}]
`;
const MARKDOWN = `---
name: Chore
about: Small work
title: 'Chore: '
labels: ''
assignees:
---

## What

---
`;

const read = files =>
  folderOf(
    Object.entries(files).map(([filename, text]) => readFile({filename, text})),
  );
const [leak, chore] = read({'chore.md': MARKDOWN, 'leak.yml': FORM}).templates;
const answers = given =>
  Object.entries(given).map(([key, value]) => ({key, value}));

describe('reading', () => {
  test('forms come first, and each template has its defaults', () => {
    expect(leak).toMatchObject({
      name: 'Leak',
      title: '[Leak] ',
      labels: ['bug', 'roof work'],
      assignees: ['ravi'],
      issueType: 'Bug',
    });
    expect(chore).toMatchObject({
      about: 'Small work',
      labels: [],
      assignees: [],
      body: '## What\n\n---\n',
    });
  });

  test.each([
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['a byte-order mark', text => `\ufeff${text}`],
    ['commas', text => text.replace('[bug, roof work]', 'bug ,roof work,')],
  ])('files saved with %s read the same', (_, save) => {
    expect(
      read({'chore.md': save(MARKDOWN), 'leak.yml': save(FORM)}).templates,
    ).toEqual([leak, chore]);
  });

  test.each([
    ['a.yml', 'name: A\n\tbody: []', /^Line 2: /],
    ['a.yml', '', /^name is missing$/],
    ['a.yml', 'name: A\nbody: []', /^body has no field$/],
    ['a.yaml', 'name: A\nbody: [{type: slider}]', /^body.0.type is not a kind/],
    ['a.yml', FORM.replace('label: Log', 'label: Steps'), /two fields/],
    ['a.yml', `a: &a [x]\nb: [${'*a,'.repeat(200)}]`, /alias/i],
    ['a.yml', undefined, /too long/],
    ['a.md', 'No front matter', /^name is missing$/],
  ])(
    'broken file %# is named, and the rest work',
    (filename, text, problem) => {
      expect(read({[filename]: text, 'leak.yml': FORM})).toMatchObject({
        templates: [leak],
        brokenFiles: [{filename, problem: expect.stringMatching(problem)}],
      });
    },
  );

  test('the config bans blank issues, and gives only web links', () => {
    const config = `blank_issues_enabled: false
contact_links:
  - {name: Forum, about: Ask, url: "https://forum.example"}
  - {name: Call, about: Ask, url: "tel:1"}`;
    expect(read({'config.yml': config, 'notes.txt': ''})).toEqual({
      allowsBlank: false,
      contactLinks: [
        {name: 'Forum', about: 'Ask', url: 'https://forum.example'},
      ],
      templates: [],
      brokenFiles: [],
    });
  });
});

describe('the body', () => {
  const sections = given =>
    formBody(leak.body, answers(given)).split(/\n\n(?=### )/);

  test('of an untouched form has its defaults, and GitHub’s words for no answer', () => {
    expect(sections({})).toEqual([
      '### Where\n\n_No response_',
      '### Steps\n\n1.',
      '### Log\n\n```shell\n\n```',
      '### Version\n\n1.10',
      '### Urgent\n\nNone',
      '### Rooms\n\n_No response_',
      '### Photo\n\n_No response_',
      '### Checks\n\n- [ ] I looked\n- [ ] I can help',
    ]);
  });

  test('has choices in the form’s order, and code that can’t leave its block', () => {
    expect(
      sections({
        constructor: ' Hall ',
        Steps: ' ',
        Log: '\r\n  a\r\n```\r\n',
        Rooms: ['Shed', 'Gone', 'Hall'],
        Checks: ['I looked'],
      }),
    ).toEqual(
      expect.arrayContaining([
        '### Where\n\nHall',
        '### Steps\n\n_No response_',
        '### Log\n\n````shell\n  a\n```\n````',
        '### Rooms\n\nHall, Shed',
        '### Checks\n\n- [x] I looked\n- [ ] I can help',
      ]),
    );
  });
});

test('required fields are named until they are answered', () => {
  const problem = given => formProblem(leak.body, answers(given));
  expect(problem({constructor: ' ', Checks: ['I can help']})).toBe(
    'Still required: Where, Checks',
  );
  expect(problem({constructor: 'Hall', Checks: ['I looked']})).toBeUndefined();
});

describe('changing the template', () => {
  const blank = {title: 'Drip', body: 'Notes'};
  const asLeak = withAnswers(
    withTemplate(blank, leak),
    answers({constructor: 'Hall'}),
  );

  test('swaps the title’s prefix, and keeps each one’s text', () => {
    const asChore = {...withTemplate(asLeak, chore), body: 'Mop'};
    expect(asChore.title).toBe('Chore: Drip');
    const back = withTemplate(asChore, leak);
    expect(back).toMatchObject({title: '[Leak] Drip', body: asLeak.body});
    expect(withTemplate(back, chore).body).toBe('Mop');
    expect(withTemplate(back, undefined)).toMatchObject(blank);
  });

  test('leaves all of it, once, in the list of unsent text', () => {
    const [{text}] = unsentTextsIn({'new/issue/': withTemplate(asLeak)});
    expect(text).toBe(`Drip\n\nNotes\n\n${asLeak.body}`);
  });

  test('for another repository turns answers into text', () => {
    expect(withoutTemplate(asLeak).body).toBe(`Notes\n\n${asLeak.body}`);
    expect(withoutTemplate(withTemplate(blank, leak))).toMatchObject(blank);
  });
});
