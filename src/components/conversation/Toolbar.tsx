import {ScrollView, type ScrollViewProps} from 'react-native';

type ToolbarProps = Pick<
  ScrollViewProps,
  'aria-label' | 'contentContainerClassName' | 'children'
>;

/** A strip of buttons above the keyboard, which stays up when one is tapped. */
export function Toolbar(props: ToolbarProps) {
  return (
    <ScrollView
      {...props}
      horizontal
      role="toolbar"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0 border-t border-line bg-panel"
    />
  );
}
