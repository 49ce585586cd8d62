import {useCallback, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {
  bodyProblem,
  titleProblem,
  type ItemText,
} from '../../../domain/content/itemText';
import {
  disabledText,
  type DisabledReason,
} from '../../../domain/disabledReason';
import {useIsWide} from '../../../theme';
import {TextField} from '../../common';
import {Screen, ScrollBody} from '../../layout';
import {ScrollerContext, type Scroller} from '../../markdown';
import {BodyField} from './BodyField';
import {DiscardButton} from './DiscardButton';
import {SaveButton} from './SaveButton';

interface EditorFrameProps {
  heading: string;
  subtitle?: string;
  text: ItemText;
  onChange(changes: Partial<ItemText>): void;
  /** "owner/name", for suggestions and the preview's links. */
  repository?: string;
  bodyHTML?: string;
  /** Why nothing can be saved now. Typing goes on. */
  disabledReason?: DisabledReason;
  /** Whether everything but the text allows saving. */
  isReady: boolean;
  /** What else the person must put right before saving. */
  problem?: string;
  isSaving: boolean;
  onSave(): void;
  /** Given while there is unsent text. */
  onDiscard?(): void;
  /** Stays in view, however far the form is scrolled. */
  notices?: ReactNode;
  /** Under the title, or in a wide window beside the text. */
  aside?: ReactNode;
  /** The children take the description's place. */
  hidesBody?: boolean;
  /** Above the description. */
  children?: ReactNode;
}

/** The form that creating and editing share. */
export function EditorFrame({
  heading,
  subtitle,
  text,
  onChange,
  repository,
  bodyHTML,
  disabledReason,
  isReady,
  problem,
  isSaving,
  onSave,
  onDiscard,
  notices,
  aside,
  hidesBody,
  children,
}: EditorFrameProps) {
  const [isTitleTouched, setIsTitleTouched] = useState(false);
  const scroller = useRef<Scroller>(null);
  const scrollerOf = useCallback(() => scroller.current, []);
  const isWide = useIsWide();
  const titleError = titleProblem(text.title);
  const bodyError = bodyProblem(text.body);
  const obstacle =
    disabledText(disabledReason) ?? titleError ?? bodyError ?? problem;

  return (
    <Screen
      title={heading}
      subtitle={subtitle}
      actions={
        <SaveButton
          isReady={isReady}
          isSaving={isSaving}
          obstacle={obstacle}
          onSave={onSave}
        />
      }>
      {notices}
      <ScrollBody ref={scroller} className="flex-row gap-6">
        <View className="flex-1 gap-4">
          <TextField
            label="Title"
            value={text.title}
            onChangeText={title => {
              setIsTitleTouched(true);
              onChange({title});
            }}
            error={
              isTitleTouched || text.title || text.body ? titleError : undefined
            }
            readOnly={isSaving}
            autoFocus={!text.title}
            // A long title wraps, so that all of it can be read and corrected.
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
          />
          {!isWide && aside}
          <ScrollerContext value={scrollerOf}>
            {children}
            {!hidesBody && (
              <BodyField
                value={text.body}
                onChangeText={body => onChange({body})}
                error={bodyError}
                readOnly={isSaving}
                repository={repository}
                bodyHTML={bodyHTML}
              />
            )}
          </ScrollerContext>
          {onDiscard && (
            <DiscardButton disabled={isSaving} onDiscard={onDiscard} />
          )}
        </View>
        {isWide && aside ? (
          <View className="w-72 gap-4 pt-6">{aside}</View>
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
