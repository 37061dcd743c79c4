import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

const BUBBLE_PATH =
  'M13 0h10a13 13 0 0 1 13 13v10a13 13 0 0 1-13 13H3a3 3 0 0 1-3-3V13A13 13 0 0 1 13 0z';
const WAVEFORM_PATH =
  'M9.6 16.2v3.6M13.8 13.2v9.6M18 10.2v15.6M22.2 13.2v9.6M26.4 16.2v3.6';

export function BrandMark({ size = 36 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 36 36">
      <Path d={BUBBLE_PATH} fill={colors.primary} />
      <Path
        d={WAVEFORM_PATH}
        stroke={colors.onPrimary}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
