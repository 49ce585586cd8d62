import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Text, type TextProps} from 'react-native-svg';
import {fonts, useColors} from '../../../theme';

interface ChartProps {
  /** The text equivalent. Without one, the chart is hidden from screen readers. */
  description?: string;
  height: number;
  children(width: number): ReactNode;
}

/** A drawing as wide as its place. */
export function Chart({description, height, children}: ChartProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible={Boolean(description)}
      aria-hidden={!description}
      role="img"
      aria-label={description}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={{height}}>
      {width > 0 && (
        <View className="absolute">
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        </View>
      )}
    </View>
  );
}

export function ChartLabel(props: TextProps) {
  const fill = useColors()['ink-faint'];
  return (
    <Text fontFamily={fonts.regular} fontSize={11} fill={fill} {...props} />
  );
}
