import type {Entry} from '../../../domain/project';
import {Icon} from '../../common';
import {ContentIcon} from '../../content/list';

export function EntryIcon({entry: {item, content}}: {entry: Entry}) {
  return content ? (
    <ContentIcon content={content} />
  ) : (
    <Icon
      name={item.type === 'redacted' ? 'lock' : 'circle-alert'}
      size={14}
      tone="ink-faint"
    />
  );
}
