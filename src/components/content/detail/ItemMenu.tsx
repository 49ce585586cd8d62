import {useState} from 'react';
import {isClosed, referenceOf, type Content} from '../../../domain/content';
import type {CloseReason} from '../../../domain/content/detail';
import {
  disabledText,
  type DisabledReason,
} from '../../../domain/disabledReason';
import {
  closeAsDuplicate,
  closeContent,
  reopenContent,
} from '../../../stores/content/contentEdits';
import {useContentDisabledReason} from '../../../stores/content/disabledReasons';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {useIsPending} from '../../../stores/edit/editStore';
import {useDraftHome} from '../../../stores/projectItem/memberEntries';
import {convertDraft} from '../../../stores/projectItem/membershipEdits';
import {useAccount, type Account} from '../../../stores/scope';
import {useSharing} from '../../../stores/useSharing';
import {
  ActionSheet,
  IconButton,
  type IconName,
  type SheetAction,
} from '../../common';
import {RepositoryPicker} from '../editor';
import {IssuePicker} from '../properties';
import {useRouter} from '../../layout';
import {ShiftItemSheet, useShiftableEntries} from '../../roadmap';
import {usePageUrl} from './usePageUrl';

const ISSUE_CLOSINGS: {reason: CloseReason; label: string; icon: IconName}[] = [
  {reason: 'completed', label: 'Close as completed', icon: 'circle-check'},
  {reason: 'not_planned', label: 'Close as not planned', icon: 'circle-slash'},
  {reason: 'duplicate', label: 'Close as duplicate', icon: 'copy'},
];

function stateActions(
  account: Account,
  content: Content,
  askForOriginal: () => void,
): SheetAction[] {
  if (content.state === 'merged') {
    return [];
  }
  if (isClosed(content)) {
    return [
      {
        label: 'Reopen',
        icon: 'refresh-cw',
        onPress: () => reopenContent(account, content),
      },
    ];
  }
  return content.kind === 'issue'
    ? ISSUE_CLOSINGS.map(({reason, ...look}) => ({
        ...look,
        onPress: () =>
          reason === 'duplicate'
            ? askForOriginal()
            : closeContent(account, content, reason),
      }))
    : [
        {
          label: 'Close pull request',
          icon: 'git-pull-request-closed',
          onPress: () => closeContent(account, content),
        },
      ];
}

const disabledBy = (
  disabledReason: DisabledReason | undefined,
  action: SheetAction,
) => ({
  ...action,
  disabled: Boolean(disabledReason),
  detail: disabledText(disabledReason),
});

export function ItemMenu({content}: {content: Content}) {
  const {openScreen} = useRouter();
  const account = useAccount();
  const sharing = useSharing();
  const [step, setStep] = useState<
    'menu' | 'convert' | 'shift' | 'duplicate'
  >();
  const close = () => setStep(undefined);
  const isDraft = content.kind === 'draft';
  const disabledReason = useContentDisabledReason(
    content,
    isDraft ? 'text' : 'state',
  );
  const textDisabledReason = useContentDisabledReason(content, 'text');
  const draftItem = useDraftHome(content);
  const url = usePageUrl(content);
  const shiftable = useShiftableEntries(content);
  const shiftDisabledReason = useProjectDisabledReason({
    viewerCanUpdate: shiftable.some(({project}) => project.viewerCanUpdate),
  });

  const changes: SheetAction[] = isDraft
    ? [
        {
          label: 'Convert to issue',
          icon: 'circle-dot',
          onPress: () => setStep('convert'),
        },
      ]
    : stateActions(account, content, () => setStep('duplicate'));
  const shift = disabledBy(shiftDisabledReason, {
    label: 'Shift by…',
    icon: 'move-horizontal',
    onPress: () => setStep('shift'),
  });
  const edit: SheetAction = {
    label: 'Edit title and description',
    icon: 'pencil',
    onPress: () => openScreen('Editor', {mode: 'edit', contentId: content.id}),
  };
  const share: SheetAction = {
    label: 'Share',
    icon: 'share',
    disabled: !url,
    onPress: () => sharing.share({title: content.title, url: url ?? ''}),
  };
  const copyLink: SheetAction = {
    label: 'Copy link',
    icon: 'link',
    disabled: !url,
    onPress: () => sharing.copy(url ?? '', 'Link'),
  };

  return (
    <>
      <IconButton
        icon="ellipsis"
        label="More actions"
        variant="plain"
        busy={useIsPending(content.id, 'state')}
        onPress={() => setStep('menu')}
      />
      {step === 'menu' && (
        <ActionSheet
          title={referenceOf(content)}
          subtitle={content.title}
          actions={[
            ...changes.map(action => disabledBy(disabledReason, action)),
            ...(shiftable.length > 0 ? [shift] : []),
            disabledBy(textDisabledReason, edit),
            share,
            copyLink,
          ]}
          onClose={close}
        />
      )}
      {step === 'duplicate' && (
        <IssuePicker
          title="Duplicate of"
          subtitle={content.title}
          excludedIds={[content.id]}
          onPick={original => closeAsDuplicate(account, content, original)}
          onClose={close}
        />
      )}
      {step === 'shift' && (
        <ShiftItemSheet entries={shiftable} onClose={close} />
      )}
      {step === 'convert' && draftItem && (
        <RepositoryPicker
          title="Convert to an issue in…"
          projectId={draftItem.projectId}
          onPick={repository => convertDraft(account, draftItem, repository.id)}
          onClose={close}
        />
      )}
    </>
  );
}
