import {useState} from 'react';
import {View} from 'react-native';
import {shortDay} from '../../domain/calendar';
import {loginOf} from '../../domain/content';
import {disabledText} from '../../domain/disabledReason';
import type {StatusUpdate} from '../../domain/statusUpdate';
import {useIsPending} from '../../stores/edit';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {useProject} from '../../stores/records/recordStore';
import {useAccount} from '../../stores/scope';
import {unsavedUpdateEdits} from '../../stores/statusUpdate/unsentUpdates';
import {removeUpdate} from '../../stores/statusUpdate/updateEdits';
import {useToday} from '../../stores/todayStore';
import {useUnsent} from '../../stores/unsentKind';
import {useSharing} from '../../stores/useSharing';
import {
  ActionSheet,
  Card,
  ConfirmDialog,
  Fact,
  IconButton,
  Row,
} from '../common';
import {useRouter} from '../layout';
import {Markdown} from '../markdown';
import {UpdateByline} from './UpdateByline';

interface UpdateProps {
  projectId: string;
  update: StatusUpdate;
}

function UpdateMenu({
  projectId,
  update,
  onEdit,
}: UpdateProps & {onEdit(): void}) {
  const account = useAccount();
  const sharing = useSharing();
  const reason = useProjectDisabledReason(useProject(projectId));
  const isRemoving = useIsPending(update.id, 'removal');
  const [sheet, setSheet] = useState<'actions' | 'delete'>();
  const access = {disabled: Boolean(reason), detail: disabledText(reason)};
  const title = `${loginOf(update.author)}’s update`;
  const {body} = update.text;
  return (
    <>
      <IconButton
        label={`Actions for ${title}`}
        icon="ellipsis"
        variant="plain"
        busy={isRemoving}
        onPress={() => setSheet('actions')}
      />
      {sheet === 'actions' && (
        <ActionSheet
          title={title}
          actions={[
            {
              label: 'Copy text',
              icon: 'copy',
              disabled: !body,
              onPress: () => sharing.copy(body),
            },
            {...access, label: 'Edit', icon: 'pencil', onPress: onEdit},
            {
              ...access,
              label: 'Delete',
              icon: 'trash-2',
              destructive: true,
              onPress: () => setSheet('delete'),
            },
          ]}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmDialog
          title="Delete this update?"
          message="It will be gone from GitHub for everyone."
          confirmLabel="Delete"
          destructive
          onConfirm={() => removeUpdate(account, projectId, update.id)}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

export function UpdateCard({
  projectId,
  update,
  onImageExpired,
}: UpdateProps & {onImageExpired(): void}) {
  const {openScreen} = useRouter();
  const today = useToday(({day}) => day);
  const url = useProject(projectId)?.url;
  const unsavedEdit = useUnsent(unsavedUpdateEdits, update.id);
  const {body, startDate, targetDate} = update.text;
  const edit = () =>
    openScreen('UpdateEditor', {projectId, updateId: update.id});
  return (
    <Card>
      <View role="article">
        <View className="flex-row items-center gap-2 pl-3.5 pr-1">
          <UpdateByline update={update} />
          <UpdateMenu projectId={projectId} update={update} onEdit={edit} />
        </View>
        {startDate || targetDate ? (
          <View className="flex-row flex-wrap gap-x-3 px-3.5 pb-2.5">
            {startDate ? (
              <Fact
                icon="calendar"
                label={`Start ${shortDay(startDate, today)}`}
              />
            ) : null}
            {targetDate ? (
              <Fact
                icon="milestone"
                label={`Target ${shortDay(targetDate, today)}`}
              />
            ) : null}
          </View>
        ) : null}
        {body ? (
          <View className="px-3.5 pb-3">
            <Markdown
              source={body}
              bodyHTML={update.bodyHTML}
              url={url}
              onImageExpired={onImageExpired}
            />
          </View>
        ) : null}
      </View>
      {unsavedEdit && (
        <Row
          icon="pencil"
          tone="caution"
          label="Continue your unsaved edit"
          onPress={edit}
        />
      )}
    </Card>
  );
}
