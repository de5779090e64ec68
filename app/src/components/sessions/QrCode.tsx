import { type ReactElement, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '../../config/theme';

/** The white margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;

export function QrCode({ payload, size }: { payload: string; size: number }): ReactElement {
  const { modules, path } = useMemo(() => {
    const { data } = encode(payload, { ecc: 'M', border: QUIET_ZONE });
    const squares = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { modules: data.length, path: squares.join('') };
  }, [payload]);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
      <Rect width={modules} height={modules} fill={colors.white} />
      <Path d={path} fill={colors.black} />
    </Svg>
  );
}
