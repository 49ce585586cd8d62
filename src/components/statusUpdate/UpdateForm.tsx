import type {ReactNode} from 'react';
import {View} from 'react-native';
import {bodyProblem} from '../../domain/content/itemText';
import {disabledText} from '../../domain/disabledReason';
import type {Failure} from '../../domain/failure';
import type {Project} from '../../domain/project';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {useIsWide} from '../../theme';
import {Text} from '../common';
import {BodyField} from '../content/editor/BodyField';
import {DiscardButton} from '../content/editor/DiscardButton';
import {EditorNotices} from '../content/editor/EditorNotices';
import {SaveButton} from '../content/editor/SaveButton';
import {COLUMN, Screen, ScrollBody} from '../layout';
import {UpdateFields, type UpdateFieldsProps} from './UpdateFields';

interface UpdateFormProps extends UpdateFieldsProps {
  heading: string;
  project: Project;
  isUnchanged?: boolean;
  failure?: Failure;
  /** Stays in view, however far the form is scrolled. */
  notice?: ReactNode;
  /** A line on where the text came from. */
  note?: string;
  onSave(): void;
  /** Given while there is unsent text. */
  onDiscard?(): void;
}

/** The form that writing and editing an update share. */
export function UpdateForm({
  heading,
  project,
  isUnchanged,
  failure,
  notice,
  note,
  onSave,
  onDiscard,
  ...fields
}: UpdateFormProps) {
  const {text, isSaving, onChange} = fields;
  const isWide = useIsWide();
  const reason = useProjectDisabledReason(project);
  const bodyError = bodyProblem(text.body, 'An update');
  const isBlank = !text.status && !text.body.trim();
  const obstacle =
    disabledText(reason) ??
    (isBlank ? 'Choose a status, or write something' : bodyError);
  return (
    <Screen
      title={heading}
      subtitle={project.title}
      actions={
        <SaveButton
          isReady={!isUnchanged}
          isSaving={isSaving}
          obstacle={obstacle}
          onSave={onSave}
        />
      }>
      <EditorNotices disabledReason={reason} failure={failure} />
      {notice ? <View className={`${COLUMN} pt-3`}>{notice}</View> : null}
      <ScrollBody className="gap-4">
        <View className={isWide ? 'flex-row-reverse gap-6' : 'gap-4'}>
          <View className={isWide ? 'w-[280px] gap-3' : 'gap-3'}>
            <UpdateFields {...fields} />
            {note ? (
              <Text size="footnote" tone="ink-faint">
                {note}
              </Text>
            ) : null}
          </View>
          <View className={isWide ? 'flex-1' : 'grow-0'}>
            <BodyField
              value={text.body}
              onChangeText={body => onChange({body})}
              readOnly={isSaving}
              error={bodyError}
            />
          </View>
        </View>
        {onDiscard && (
          <DiscardButton disabled={isSaving} onDiscard={onDiscard} />
        )}
      </ScrollBody>
    </Screen>
  );
}
