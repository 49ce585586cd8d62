import {useState} from 'react';
import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {shortCommit} from '../../../domain/review';
import type {ChangedFile} from '../../../domain/review/diff';
import {newPlaceFor} from '../../../domain/review/draftComment';
import {lineNumbersOf, placeText} from '../../../domain/review/place';
import {
  draftComments,
  type KeptDraft,
} from '../../../stores/review/draftComments';
import {moveToSummary} from '../../../stores/review/sendReview';
import {useAccount} from '../../../stores/scope';
import {useUnsent} from '../../../stores/unsentKind';
import {
  ActionSheet,
  Avatar,
  Badge,
  ConfirmDialog,
  IconButton,
  Text,
  type SheetAction,
} from '../../common';
import {Markdown} from '../../markdown';
import {DiffExcerpt} from '../diff/DiffExcerpt';
import {Suggestions} from './Suggestions';

interface DraftCardProps {
  content: Content;
  id: string;
  isAtLine?: boolean;
  /** The commit on screen, and its files. */
  commit: string;
  files: ChangedFile[];
  onEdit(draft: KeptDraft): void;
}

function DraftMenu({
  content,
  id,
  value,
  commit,
  files,
  onEdit,
}: DraftCardProps & KeptDraft) {
  const account = useAccount();
  const [open, setOpen] = useState<'actions' | 'confirmation'>();
  const close = () => setOpen(undefined);
  const slot = draftComments.at(account, id);

  function moveToShownCommit(): SheetAction[] {
    const place = newPlaceFor(value, {commit, files});
    return place
      ? [
          {
            label: 'Move to this commit',
            detail: `The same code is now at ${lineNumbersOf(place)}`,
            icon: 'arrow-right',
            onPress: () => slot.keep({...value, place}),
          },
        ]
      : [];
  }

  return (
    <>
      <IconButton
        icon="ellipsis"
        label="Actions for your pending comment"
        variant="plain"
        onPress={() => setOpen('actions')}
      />
      {open === 'actions' && (
        <ActionSheet
          title="Your pending comment"
          subtitle={placeText(value.place)}
          actions={[
            {label: 'Edit', icon: 'pencil', onPress: () => onEdit({id, value})},
            ...moveToShownCommit(),
            {
              label: 'Move to the summary',
              icon: 'message-square',
              onPress: () => moveToSummary(account, content.id, {id, value}),
            },
            {
              label: 'Delete',
              icon: 'trash-2',
              destructive: true,
              onPress: () => setOpen('confirmation'),
            },
          ]}
          onClose={close}
        />
      )}
      {open === 'confirmation' && (
        <ConfirmDialog
          title="Delete this comment?"
          message={
            value.sentText
              ? 'It may have reached your pending review on GitHub, and would stay there.'
              : 'It hasn’t been sent.'
          }
          confirmLabel="Delete"
          destructive
          onConfirm={slot.discard}
          onClose={close}
        />
      )}
    </>
  );
}

/** A line comment that waits on the device for its review. */
export function DraftCard(props: DraftCardProps) {
  const {content, id, isAtLine, commit} = props;
  const {viewer} = useAccount();
  const value = useUnsent(draftComments, id);
  if (!value) {
    return null;
  }
  const {place, text, isAdded} = value;
  return (
    <View role="article">
      {(!isAtLine || place.start) && (
        <Text
          size="caption"
          font="mono"
          tone="ink-soft"
          className="bg-panel px-3 py-2">
          {placeText(place)}
          {place.commit !== commit && ` as of ${shortCommit(place.commit)}`}
        </Text>
      )}
      {!isAtLine && <DiffExcerpt path={place.path} excerpt={place.excerpt} />}
      <View className="flex-row items-center gap-2 pl-3.5 pr-1">
        <Avatar person={viewer} size={22} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text size="footnote" font="semibold" numberOfLines={1}>
            {viewer.login}
          </Text>
          <Badge
            label={isAdded ? 'Pending' : 'Unfinished'}
            tone={isAdded ? 'caution' : 'ink-soft'}
          />
        </View>
        <DraftMenu {...props} value={value} />
      </View>
      <View className="px-3.5 pb-3">
        <Suggestions place={place}>
          <Markdown
            source={text}
            repository={content.repository?.nameWithOwner}
          />
        </Suggestions>
      </View>
    </View>
  );
}
