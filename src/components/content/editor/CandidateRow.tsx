import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {useContent} from '../../../stores/records/recordStore';
import {
  CardSlice,
  CheckMark,
  Fact,
  Icon,
  Pressable,
  StateBadge,
} from '../../common';
import {COLUMN} from '../../layout';
import {ContentSummary} from '../list';

interface CandidateRowProps {
  id: string;
  first: boolean;
  last: boolean;
  isChosen: boolean;
  isPresent: boolean;
  disabled: boolean;
  onToggle(content: Content): void;
}

export const CandidateRow = memo(function Candidate({
  id,
  first,
  last,
  isChosen,
  isPresent,
  disabled,
  onToggle,
}: CandidateRowProps) {
  const content = useContent(id);
  return content ? (
    <View className={clsx(COLUMN, first && 'pt-2')}>
      <CardSlice first={first} last={last}>
        <Pressable
          role="checkbox"
          aria-checked={isChosen || isPresent}
          disabled={disabled || isPresent}
          recyclingKey={id}
          onPress={() => onToggle(content)}
          className={clsx(
            'flex-row gap-3 px-3.5 py-3 active:bg-pressed',
            isChosen ? 'bg-brand-tint' : 'bg-card',
          )}>
          <View className="pt-2.5">
            {isPresent ? (
              <Icon name="check" size={20} tone="ink-faint" />
            ) : (
              <CheckMark checked={isChosen} />
            )}
          </View>
          <ContentSummary content={content}>
            <StateBadge state={content.state} kind={content.kind} />
            {isPresent && (
              <Fact
                icon="square-kanban"
                label="Already in project"
                tone="brand-ink"
              />
            )}
          </ContentSummary>
        </Pressable>
      </CardSlice>
    </View>
  ) : null;
});
