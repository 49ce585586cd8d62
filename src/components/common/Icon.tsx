import {memo} from 'react';
import {useColors, type ColorName} from '../../theme';
import {icons, type IconName} from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  filled?: boolean;
}

const RIGID = {flexShrink: 0};

export const Icon = memo(function IconGlyph({
  name,
  size = 18,
  tone = 'ink-soft',
  filled,
}: IconProps) {
  const Glyph = icons[name];
  const color = useColors()[tone];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color}
      fill={filled ? color : 'none'}
      style={RIGID}
    />
  );
});
