import Svg, {Path, Rect} from 'react-native-svg';
import {MARK} from '../../common/mark';

export function LogoMark({size = 60}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${MARK.size} ${MARK.size}`}
      aria-hidden>
      <Rect
        width={MARK.size}
        height={MARK.size}
        rx={MARK.radius}
        fill={MARK.background}
      />
      {MARK.strokes.map(({path, width}) => (
        <Path
          key={path}
          d={path}
          stroke={MARK.foreground}
          strokeWidth={width}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
