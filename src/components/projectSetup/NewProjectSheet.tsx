import {useState} from 'react';
import type {ProjectSummary} from '../../domain/project';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {
  createProject,
  projectOwners,
} from '../../stores/projectSetup/newProject';
import {useResource} from '../../stores/resource';
import {useAccount} from '../../stores/scope';
import {Card, Picker, Row, SwitchRow, Text, TextField} from '../common';
import {useRouter} from '../layout';
import {FormSheet} from './FormSheet';
import {useSubmit} from './useSubmit';

interface NewProjectSheetProps {
  /** The project to copy. */
  source?: ProjectSummary;
  onClose(): void;
}

export function NewProjectSheet({source, onClose}: NewProjectSheetProps) {
  const account = useAccount();
  const {openScreen} = useRouter();
  const owners = useResource(projectOwners, null);
  const firstTitle = source ? `Copy of ${source.title}` : '';
  const [title, setTitle] = useState(firstTitle);
  const [login, setLogin] = useState(source?.ownerLogin);
  const [includeDraftIssues, setIncludeDraftIssues] = useState(false);
  const [isPickingOwner, setIsPickingOwner] = useState(false);
  const {isBusy, failure, submit} = useSubmit(({id}: ProjectSummary) => {
    onClose();
    openScreen('Project', {projectId: id});
  });
  const known = owners.data ?? [account.viewer];
  const owner = known.find(it => it.login === login) ?? account.viewer;
  // Otherwise a quick tap would copy an organization's project to the person.
  const isOwnerPending =
    Boolean(login) && login !== owner.login && owners.isLoading;
  const copyOf = source && {projectId: source.id, includeDraftIssues};

  return (
    <FormSheet
      title={source ? 'Make a copy' : 'New project'}
      subtitle={source?.title}
      action={{
        label: 'Create project',
        busy: isBusy,
        disabled: !title.trim() || isOwnerPending,
        onPress: () =>
          submit(
            createProject(account, {owner, title, copyOf}),
            `Created ${title.trim()}`,
          ),
      }}
      disabledReason={useProjectDisabledReason()}
      failure={failure}
      hasChanges={title !== firstTitle}
      onClose={onClose}>
      <TextField
        label="Title"
        value={title}
        onChangeText={setTitle}
        autoFocus
        selectTextOnFocus
      />
      <Card>
        <Row
          label="Owner"
          value={isOwnerPending ? login : owner.login}
          onPress={() => setIsPickingOwner(true)}
        />
        {source && (
          <SwitchRow
            label="Include drafts"
            value={includeDraftIssues}
            onChange={setIncludeDraftIssues}
          />
        )}
      </Card>
      {source && (
        <Text size="caption" tone="ink-faint">
          GitHub copies the fields, views and workflows, but no issues, pull
          requests or collaborators.
        </Text>
      )}
      {isPickingOwner && (
        <Picker
          title="Owner"
          options={known.map(it => ({id: it.login, label: it.login}))}
          selected={[owner.login]}
          loading={owners.isLoading && !owners.data}
          failure={owners.failure}
          onRetry={owners.refresh}
          onPick={([picked]) => setLogin(picked)}
          onClose={() => setIsPickingOwner(false)}
        />
      )}
    </FormSheet>
  );
}
