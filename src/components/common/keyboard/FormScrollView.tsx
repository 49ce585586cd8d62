import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ComponentRef,
} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import {ScrollView, View, type TextInput} from 'react-native';

export type InputRef = ComponentRef<typeof TextInput>;

/** Room for a field's label above it, and its error below. */
const MARGIN = 28;

/** Is told which field inside has the focus. */
export const FieldFocusContext = createContext((_field: InputRef | null) => {});

/**
 * Keeps the focused field in view as the keyboard or an accessory takes height
 * from it. `KeyboardAwareScrollView` expects to lie under the keyboard, not above.
 */
export function FormScrollView({
  ref,
  children,
  onLayout,
  contentClassName,
  ...props
}: ComponentProps<typeof ScrollView> & {contentClassName?: string}) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const focused = useRef<InputRef>(null);
  useImperativeHandle(ref, () => scroller.current!, []);

  const reveal = useCallback(() => {
    const field = focused.current;
    const viewport = field && scroller.current?.getNativeScrollRef();
    if (!viewport || !content.current) {
      return;
    }
    const box = field.getBoundingClientRect();
    const view = viewport.getBoundingClientRect();
    const offset = view.top - content.current.getBoundingClientRect().top;
    const margin = Math.min(MARGIN, (view.height - box.height) / 2);
    const below = Math.max(0, box.bottom + margin - view.bottom);
    const above = Math.max(0, view.top + margin - box.top);
    if (below !== above) {
      const y = Math.max(0, offset + below - above);
      scroller.current?.scrollTo({y, animated: false});
    }
  }, []);

  const reportOutwards = useContext(FieldFocusContext);
  const follow = useCallback(
    (field: InputRef | null) => {
      focused.current = field;
      reveal();
      reportOutwards(field);
    },
    [reportOutwards, reveal],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      // A hardware keyboard can then scroll a page that has no controls.
      tabIndex={0}
      onLayout={event => {
        reveal();
        onLayout?.(event);
      }}
      {...props}>
      <View ref={content} className={contentClassName}>
        <FieldFocusContext value={follow}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}
