import Svg, {G, Path, Rect} from 'react-native-svg';
import {palettes} from '../../theme';

export function Mark({size = 36}: {size?: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 36 36">
      <Rect width={36} height={36} rx={10} fill={palettes.dark.brand} />
      <G
        fill="none"
        stroke={palettes.dark['on-brand']}
        strokeWidth={4.5}
        strokeLinecap="round">
        <Path d="M10.5 10v12.5a3.5 3.5 0 0 0 3.5 3.5h11.5" />
        <Path d="M18 10v8.5M25.5 10v4" opacity={0.7} />
      </G>
    </Svg>
  );
}
