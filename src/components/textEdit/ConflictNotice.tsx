import {useState} from 'react';
import {View} from 'react-native';
import {
  isAlike,
  rebaseEdit,
  type TextConflict,
  type TextEdit,
} from '../../domain/textEdit/merge';
import {ConfirmDialog, Notice, Text} from '../common';
import {Comparison} from './Comparison';

interface ConflictNoticeProps<Part extends string> {
  conflict: TextConflict;
  edit: TextEdit<Part>;
  /** Headings, for a form with several parts. */
  labels?: Record<Part, string>;
  /** Gets the edit that replaces the text shown, and no newer one. */
  onOverwrite(edit: TextEdit<Part>): void;
  className?: string;
}

/** Asks about each new conflict, then stays as a way back to it while the person merges by hand. */
export function ConflictNotice<Part extends string>({
  conflict,
  edit,
  labels,
  onOverwrite,
  className,
}: ConflictNoticeProps<Part>) {
  const [answered, setAnswered] = useState<TextConflict>();
  if (answered === conflict) {
    return (
      <Notice
        tone="caution"
        title="GitHub has a newer text"
        detail="Add what you want to keep of it."
        action={{label: 'Compare', onPress: () => setAnswered(undefined)}}
        className={className}
      />
    );
  }

  const rebased = rebaseEdit(edit, conflict);
  const {base, edited} = rebased;
  const parts = (Object.keys(base) as Part[]).filter(
    part => !isAlike(base[part], edited[part]),
  );
  return (
    <ConfirmDialog
      title="Someone else changed this"
      subtitle="Overwriting replaces what is on GitHub with yours."
      confirmLabel="Overwrite"
      cancelLabel="Keep editing"
      destructive
      onConfirm={() => onOverwrite(rebased)}
      onClose={() => setAnswered(conflict)}>
      <View className="gap-3">
        {parts.map(part => (
          <View key={part} className="gap-1.5">
            {labels && (
              <Text size="footnote" font="semibold" tone="ink-soft">
                {labels[part]}
              </Text>
            )}
            <Comparison theirs={base[part]} mine={edited[part]} />
          </View>
        ))}
      </View>
    </ConfirmDialog>
  );
}
