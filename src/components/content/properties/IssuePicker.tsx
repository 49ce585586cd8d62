import {useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {referenceOf, type Content} from '../../../domain/content';
import {useRecords} from '../../../stores/records/recordStore';
import {useContentSearch} from '../../../stores/search/contentSearch';
import {Picker, type PickerProps} from '../../common';
import {ContentIcon} from '../list';

interface IssuePickerProps extends Pick<
  PickerProps,
  'title' | 'subtitle' | 'onClose'
> {
  excludedIds: readonly string[];
  onPick(issue: Content): void;
}

/** Finds an issue by words, number or link. It writes nothing itself. */
export function IssuePicker({excludedIds, onPick, ...sheet}: IssuePickerProps) {
  const [text, setText] = useState('');
  const {
    data = [],
    isLoading,
    failure,
    refresh,
    loadMore,
  } = useContentSearch(text);
  const issues = useRecords(
    useShallow(({contents}) => data.flatMap(id => contents.get(id) ?? [])),
  ).filter(({id, kind}) => kind === 'issue' && !excludedIds.includes(id));
  return (
    <Picker
      {...sheet}
      options={issues.map(issue => ({
        id: issue.id,
        label: issue.title,
        detail: referenceOf(issue),
        leading: <ContentIcon content={issue} size={16} />,
      }))}
      search={{value: text, onChange: setText}}
      loading={isLoading}
      failure={failure}
      onRetry={refresh}
      onEndReached={loadMore}
      emptyText="Search by text, number or link"
      onPick={ids =>
        issues
          .filter(({id}) => ids.includes(id))
          .forEach(issue => onPick(issue))
      }
    />
  );
}
