import {signedIn} from '../support/app';

export async function withProjectOf(count, options) {
  const phone = await signedIn(options);
  const project = phone.github.addLargeProject(count);
  return {phone, github: phone.github, project};
}

/** Checks items, order, titles and statuses against the stand-in. */
export function expectSameAsGitHub(phone, project) {
  const status = phone.field(project, 'Status');
  const shown = phone
    .entries(project)
    .map(({item, content}) => [
      item.id,
      content.title,
      status.options.find(
        ({id}) => id === item.fieldValues[status.id]?.optionId,
      )?.name,
    ]);
  expect(shown).toEqual(
    phone.github
      .project(project)
      .items.filter(item => !item.isArchived)
      .map(item => [
        item.id,
        item.content.title,
        phone.github.fieldValue(item, 'Status') ?? undefined,
      ]),
  );
}
