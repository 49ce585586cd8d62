import {View} from 'react-native';
import type {Content} from '../../../domain/content';
import {
  CardSlice,
  ProgressBar,
  SectionLabel,
  Skeleton,
  Text,
} from '../../common';
import {NewSubIssues} from './NewSubIssues';
import {RelatedRow} from './RelatedRow';
import {RelationButtons} from './RelationButtons';
import type {RelationRow} from './relationRows';

function Progress({completed, total}: NonNullable<Content['subIssues']>) {
  return (
    <View className="flex-row items-center gap-2 px-0.5 pb-2">
      <ProgressBar
        label="Sub-issues completed"
        value={completed / total}
        className="w-20"
      />
      <Text size="caption" tone="ink-faint">{`${completed} of ${total}`}</Text>
    </View>
  );
}

interface RelationRowViewProps {
  row: RelationRow;
  content: Content;
  /** The project that the person came from. */
  projectId?: string;
  onAddSubIssue(): void;
}

export function RelationRowView({
  row,
  content,
  projectId,
  onAddSubIssue,
}: RelationRowViewProps) {
  switch (row.type) {
    case 'relationLabel':
      return (
        <>
          <View className="flex-row items-end justify-between">
            <SectionLabel className="shrink">{row.title}</SectionLabel>
            {row.progress && <Progress {...row.progress} />}
          </View>
          {row.outlines && (
            <Skeleton rows={row.outlines} isShort={row.key === 'subIssues'} />
          )}
        </>
      );
    case 'related':
      return (
        <CardSlice first={row.first} last={row.last}>
          {/* The key keeps an open menu from passing to a recycled row. */}
          <RelatedRow
            key={row.key}
            issue={content}
            relation={row.relation}
            other={row.content}
            ids={row.ids}
            projectId={projectId}
          />
        </CardSlice>
      );
    case 'newSubIssues':
      return (
        <CardSlice first={row.first} last>
          <NewSubIssues parent={content} onAdd={onAddSubIssue} />
        </CardSlice>
      );
    case 'relationButtons':
      return (
        <RelationButtons
          issue={content}
          onAddSubIssue={row.hasSubIssues ? undefined : onAddSubIssue}
        />
      );
  }
}
