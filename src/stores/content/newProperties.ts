import type {Content, Person} from '../../domain/content';
import type {Choices, Property} from '../../domain/content/detail';
import type {NewProperties} from '../../domain/content/unsaved';
import type {ProjectItem} from '../../domain/project';
import {defineStep, nothingToSend, type Step, type StepMaker} from '../edit';
import {fieldStep} from '../projectItem/fieldEdits';
import {recordsOf} from '../records/recordStore';
import {lookUpChoice} from '../repository/choices';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {fetchContent} from './contentDetail';
import {issueTypeStep, milestoneStep} from './contentEdits';
import {listChangeSteps} from './listEdits';
import {parentStep} from './parentEdits';

export const newFieldSteps = (
  account: Account,
  item: ProjectItem,
  {fieldValues = {}}: NewProperties = {},
): Step[] =>
  (recordsOf(account).projects.get(item.projectId)?.fields ?? []).flatMap(
    field => {
      const value = fieldValues[field.id];
      return value ? fieldStep({item, field, value}) : [];
    },
  );

/** Templates and filters give names, which the repository may not have. */
async function lookUpNames(
  account: Account,
  content: Content,
  wanted: NewProperties,
) {
  const missing: string[] = [];
  async function lookUp<Name extends Property>(
    property: Name,
    name?: string | null,
  ): Promise<Choices[Name][]> {
    const found =
      name &&
      content.repository &&
      (await lookUpChoice(account, content, property, name));
    if (name && !found) {
      missing.push(name);
    }
    return found ? [found] : [];
  }
  const [assignees, labels, milestones, types] = await Promise.all([
    Promise.all(
      (wanted.assignees ?? []).map(
        async ({id, ...person}): Promise<Person[]> =>
          id ? [{id, ...person}] : lookUp('assignees', person.login),
      ),
    ),
    Promise.all((wanted.labels ?? []).map(({name}) => lookUp('labels', name))),
    lookUp('milestone', wanted.milestone?.title),
    lookUp('issueType', wanted.issueType),
  ]);
  return {
    assignees: assignees.flat(),
    labels: labels.flat(),
    milestones,
    types,
    missing,
  };
}

interface NewContent {
  contentId: string;
  properties?: NewProperties;
}

/** Gives a new issue or draft its own properties. Like GitHub, it skips a name that the repository lacks. */
export const newPropertiesStep: StepMaker<NewContent, true> = defineStep({
  target: ({contentId}) => ({id: contentId, aspect: 'properties'}),

  async plan(account, {contentId, properties = {}}) {
    const content =
      recordsOf(account).contents.get(contentId) ??
      (await fetchContent(account, contentId)).content;
    const {missing, ...found} = await lookUpNames(account, content, properties);
    const {parent} = properties;

    function reportMissing() {
      if (missing.length > 0) {
        toastsOf(account).show({
          message: `Created without ${missing
            .sort()
            .map(name => `“${name}”`)
            .join(', ')}`,
          detail: `Not found in ${content.repository?.nameWithOwner ?? 'this project'}`,
        });
      }
    }

    return {
      ...nothingToSend<true>(true, reportMissing),
      followUps: () => [
        ...(['labels', 'assignees'] as const).flatMap(list =>
          listChangeSteps(content, list, {added: found[list], removed: []}),
        ),
        ...found.types.map(type => issueTypeStep({content, type})),
        ...found.milestones.map(milestone =>
          milestoneStep({content, milestone}),
        ),
        ...(parent ? [parentStep({content, parent})] : []),
      ],
    };
  },
});
