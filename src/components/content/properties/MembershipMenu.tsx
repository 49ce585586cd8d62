import {useState} from 'react';
import {View} from 'react-native';
import {
  disabledText,
  type DisabledReason,
} from '../../../domain/disabledReason';
import type {Entry} from '../../../domain/project';
import {useIsPending} from '../../../stores/edit/editStore';
import {
  archiveEntry,
  removeFromProject,
} from '../../../stores/projectItem/membershipEdits';
import {useAccount} from '../../../stores/scope';
import {useToasts} from '../../../stores/toastStore';
import {ActionSheet, ConfirmDialog, IconButton} from '../../common';
import {useRouter} from '../../layout';

interface MembershipMenuProps {
  entry: Entry;
  disabledReason?: DisabledReason;
}

export function MembershipMenu({
  entry: {item, project},
  disabledReason,
}: MembershipMenuProps) {
  const {openScreen} = useRouter();
  const account = useAccount();
  const toast = useToasts(state => state.show);
  const [step, setStep] = useState<'menu' | 'archive' | 'remove'>();
  const close = () => setStep(undefined);
  const isDraft = item.type === 'draft';
  const guarded = {
    disabled: Boolean(disabledReason),
    detail: disabledText(disabledReason),
  };

  async function remove() {
    if ((await removeFromProject(account, item)).ok) {
      toast({
        message: isDraft ? 'Draft deleted' : `Removed from ${project.title}`,
      });
    }
  }

  return (
    <View className="-mb-1.5">
      <IconButton
        icon="ellipsis"
        variant="plain"
        label={`Actions in ${project.title}`}
        busy={useIsPending(item.id, 'archived')}
        onPress={() => setStep('menu')}
      />
      {step === 'menu' && (
        <ActionSheet
          title={project.title}
          subtitle={project.ownerLogin}
          actions={[
            {
              label: 'Open project',
              icon: 'square-kanban',
              onPress: () => openScreen('Project', {projectId: project.id}),
            },
            {
              ...guarded,
              label: 'Archive',
              icon: 'archive',
              onPress: () => setStep('archive'),
            },
            {
              ...guarded,
              label: isDraft ? 'Delete draft' : 'Remove from project',
              icon: 'trash-2',
              destructive: true,
              onPress: () => setStep('remove'),
            },
          ]}
          onClose={close}
        />
      )}
      {step === 'archive' && (
        <ConfirmDialog
          title={`Archive in ${project.title}?`}
          message="The item is hidden from the project and keeps its values."
          confirmLabel="Archive"
          onConfirm={() => archiveEntry(account, {item, project})}
          onClose={close}
        />
      )}
      {step === 'remove' && (
        <ConfirmDialog
          title={
            isDraft ? 'Delete this draft?' : `Remove from ${project.title}?`
          }
          message={
            isDraft
              ? 'A draft exists only in its project. This can’t be undone.'
              : 'Its status and other values in this project are deleted. It stays in its repository.'
          }
          confirmLabel={isDraft ? 'Delete' : 'Remove'}
          destructive
          onConfirm={remove}
          onClose={close}
        />
      )}
    </View>
  );
}
