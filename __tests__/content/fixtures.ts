import {contentDetail} from '../../src/stores/content/contentDetail';
import {relations} from '../../src/stores/content/relations';
import {memberships} from '../../src/stores/projectItem/memberships';

/** Loads what Item Detail does, for a reference or the title of a draft in Orbit 2.0. */
export async function openDetail(phone, name) {
  const {github} = phone;
  const isDraft = !name.includes('#');
  const onGitHub = isDraft
    ? github.item('Orbit 2.0', name).content
    : github.issuable(name);
  const {id} = onGitHub;
  await phone.open(contentDetail, id);
  await Promise.all([
    phone.open(memberships, id),
    isDraft || phone.open(relations, id),
  ]);

  const items = () =>
    [...phone.records().items.values()].filter(
      item => item.contentId === id && !item.archived,
    );
  return {
    id,
    onGitHub,
    content: () => phone.records().contents.get(id),
    detail: () => phone.loader(contentDetail, id).state().data,
    item: (project = 'Orbit 2.0') =>
      items().find(item => item.projectId === github.project(project).id),
    projectTitles: () =>
      items()
        .map(item => phone.records().projects.get(item.projectId).title)
        .sort(),
    issueValues: () => phone.loader(memberships, id).state().data.issueValues,
    related: relation =>
      phone
        .loader(relations, id)
        .state()
        .data[relation].map(relatedId =>
          phone.records().contents.get(relatedId),
        ),
  };
}
