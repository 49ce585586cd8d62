import {useState} from 'react';
import {View} from 'react-native';
import type {PendingReview} from '../../domain/review/reviewStatus';
import {countOf} from '../../domain/text';
import {isInReview, type KeptDraft} from '../../stores/review/draftComments';
import {Button, ConfirmDialog, Icon, Text} from '../common';

interface PendingCommentsProps {
  drafts: KeptDraft[];
  pending?: PendingReview;
  /** The one that gets the verdict. */
  commit?: string;
  disabled: boolean;
  isDiscarding: boolean;
  onDiscard(): void;
}

/** Says which line comments go with the review, and offers to discard it. */
export function PendingComments({
  drafts,
  pending,
  commit,
  disabled,
  isDiscarding,
  onDiscard,
}: PendingCommentsProps) {
  const [isAsking, setIsAsking] = useState(false);
  const added = drafts.filter(isInReview);
  const held = pending?.commentCount ?? 0;
  const earlier =
    added.filter(({value}) => value.place.commit !== commit).length +
    (pending?.commit === commit ? 0 : held);
  const unfinished = drafts.length - added.length;
  const details = [
    held > 0 && `${held} in your pending review on GitHub`,
    commit && earlier > 0 && `${earlier} on another commit, sent separately`,
    unfinished > 0 && `${unfinished} more unfinished, and left out`,
  ].filter(Boolean);

  return drafts.length > 0 || pending ? (
    <View className="flex-row items-center gap-2.5 rounded-lg border border-line bg-card py-1 pl-3.5 pr-1">
      <Icon name="message-square" size={16} />
      <View className="flex-1 py-1">
        <Text size="footnote" font="medium">
          {countOf(added.length + held, 'line comment')}
        </Text>
        {details.length > 0 && (
          <Text size="caption" tone="ink-faint">
            {details.join('\n')}
          </Text>
        )}
      </View>
      <Button
        label="Discard"
        aria-label="Discard review"
        variant="plain"
        compact
        busy={isDiscarding}
        disabled={disabled}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title="Discard this review?"
          message={`Its summary and ${countOf(drafts.length + held, 'line comment')} will be deleted.`}
          confirmLabel="Discard"
          destructive
          onConfirm={onDiscard}
          onClose={() => setIsAsking(false)}
        />
      )}
    </View>
  ) : null;
}
