import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

interface MeasuredProps {
  testID?: string;
  children(width: number): ReactNode;
}

/** Fills its parent, and draws its content once it knows how wide that is. */
export function Measured({testID, children}: MeasuredProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID={testID}
      className="flex-1 pt-1"
      // A covered screen measures as 0.
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && children(width)}
    </View>
  );
}
