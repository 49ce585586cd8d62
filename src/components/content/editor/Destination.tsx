import {useState} from 'react';
import type {IssueTemplate} from '../../../domain/issueTemplate';
import {withoutTemplate} from '../../../domain/issueTemplate/newItem';
import {nameKey} from '../../../domain/text';
import type {NewItemState} from '../../../stores/content/useNewItem';
import {useAllProjects} from '../../../stores/project/openedProjects';
import {useAccount} from '../../../stores/scope';
import {Card, Row, Sheet, Text} from '../../common';
import {BLANK_ISSUE, TemplateList} from '../../issueTemplate';
import {DirectoryPicker} from '../../project';
import {RepositoryPicker} from './RepositoryPicker';

/** The projects that a form adds its issues to, besides the chosen one. */
function FormProjects({names, chosenId}: {names: string[]; chosenId?: string}) {
  const projects = useAllProjects();
  const titles = names.flatMap(name => {
    const known = projects.find(
      ({ownerLogin, number}) =>
        nameKey(`${ownerLogin}/${number}`) === nameKey(name),
    );
    return known && known.id === chosenId ? [] : (known?.title ?? name);
  });
  return titles.length > 0 ? (
    <Text
      size="caption"
      tone="ink-faint"
      className="-mt-1.5 px-0.5">{`The form adds this to ${titles.join(', ')}.`}</Text>
  ) : null;
}

interface DestinationProps {
  item: NewItemState;
  onPickTemplate(template?: IssueTemplate): void;
}

/** A new item's repository, project and template. */
export function Destination({item, onPickTemplate}: DestinationProps) {
  const {isIssue, typed, repository, project, template, change} = item;
  const {writeProjects} = useAccount().access;
  const [picking, setPicking] = useState<
    'repository' | 'project' | 'template'
  >();
  const close = () => setPicking(undefined);
  const opens = (picker: typeof picking) => ({
    disabled: item.isSaving,
    onPress: () => setPicking(picker),
  });
  const folder = item.rules.data;
  // Where a template is required, the list itself shows until one is chosen.
  const offersTemplates =
    folder?.allowsBlank &&
    [folder.templates, folder.contactLinks, folder.brokenFiles].flat().length >
      0;

  return (
    <>
      <Card>
        {isIssue && (
          <Row
            label="Repository"
            value={repository?.nameWithOwner ?? 'Choose…'}
            {...opens('repository')}
          />
        )}
        {(typed.projectId !== undefined || writeProjects) && (
          <Row
            label="Project"
            value={typed.projectId ? (project?.title ?? '…') : 'None'}
            {...opens('project')}
          />
        )}
        {(template || offersTemplates) && (
          <Row
            label="Template"
            value={template?.name ?? BLANK_ISSUE}
            {...(folder && opens('template'))}
          />
        )}
      </Card>
      {template?.projects?.length ? (
        <FormProjects names={template.projects} chosenId={typed.projectId} />
      ) : null}
      {picking === 'repository' && (
        <RepositoryPicker
          projectId={typed.projectId}
          selected={repository}
          onPick={picked =>
            change({
              ...(picked.id === repository?.id
                ? typed
                : withoutTemplate(typed)),
              repository: picked,
            })
          }
          onClose={close}
        />
      )}
      {picking === 'project' && (
        <DirectoryPicker
          title="Project"
          selectedId={typed.projectId}
          onPick={picked => change({projectId: picked.id, repository})}
          onClear={
            isIssue
              ? () => change({projectId: undefined, repository})
              : undefined
          }
          onClose={close}
        />
      )}
      {picking === 'template' && folder && (
        <Sheet
          title="Template"
          subtitle={repository?.nameWithOwner}
          onClose={close}>
          <TemplateList
            folder={folder}
            selected={template}
            onPick={picked => {
              close();
              onPickTemplate(picked);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
