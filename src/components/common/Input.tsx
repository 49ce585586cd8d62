import clsx from 'clsx';
import {
  useContext,
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ReactNode,
} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import {TextInput} from 'react-native';
import {useColors} from '../../theme';
import {useAccessory} from './keyboard/Accessory';
import {FieldFocusContext, type InputRef} from './keyboard/FormScrollView';
import {useFreeHeight} from './keyboard/useKeyboard';
import {MAX_TEXT_SCALE} from './Text';
import {useTypedText} from './useTypedText';

const LINE_HEIGHT = 21;
const FRAME_HEIGHT = 23;
/** A taller field would push its own caret or buttons under the keyboard. */
const MAX_SHARE_OF_FREE_HEIGHT = 0.35;
const MAX_SHARE_WHEN_FILLING = 0.6;

export interface InputProps extends ComponentProps<typeof TextInput> {
  /** A multiline field grows from `minLines` to `maxLines`, as far as there is room. */
  minLines?: number;
  maxLines?: number;
  /** A screen's main field takes the room that is left, and has no `maxLines`. */
  fills?: boolean;
  /** Pinned above the keyboard while this field is in use. */
  accessory?: ReactNode;
}

/** A bare input in the app's type and colours. Every field is built on it. */
export function Input({
  ref,
  value,
  onChangeText,
  onFocus,
  onBlur,
  minLines = 1,
  fills,
  maxLines = fills ? Infinity : 9,
  accessory,
  className,
  ...props
}: InputProps) {
  const colors = useColors();
  const input = useRef<InputRef>(null);
  useImperativeHandle(ref, () => input.current!, []);
  const reportFocus = useContext(FieldFocusContext);
  const showAccessory = useAccessory(accessory);
  const [shown, showTyped] = useTypedText(value);

  const room =
    useFreeHeight() *
    (fills ? MAX_SHARE_WHEN_FILLING : MAX_SHARE_OF_FREE_HEIGHT);
  const heightOf = (lines: number) =>
    Math.min(room, FRAME_HEIGHT + lines * LINE_HEIGHT);

  return (
    <TextInput
      ref={input}
      value={shown}
      onChangeText={text => {
        showTyped(text);
        showAccessory();
        onChangeText?.(text);
      }}
      onFocus={event => {
        reportFocus(input.current);
        showAccessory();
        onFocus?.(event);
      }}
      onBlur={event => {
        reportFocus(null);
        onBlur?.(event);
      }}
      onLayout={() => input.current?.isFocused() && reportFocus(input.current)}
      // On its side, Android would cover the app with an editor of its own.
      disableFullscreenUI
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors['ink-faint']}
      cursorColor={colors['brand-ink']}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // A line height would push a single line off centre on iOS.
      className={clsx(
        'font-regular text-ink',
        props.multiline ? 'text-body' : 'text-[15px]',
        fills && 'grow',
        className,
      )}
      style={
        props.multiline && {
          minHeight: heightOf(minLines),
          maxHeight: heightOf(Math.max(minLines, maxLines)),
        }
      }
      {...props}
    />
  );
}
