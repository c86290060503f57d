import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

const BANDS = ['#B08D5B', '#D9BC8A', '#F3E0B5', '#DDBB84', '#F6E7C3', '#C9A36B', '#94703F'];
const RINGS = [
  { reach: 68, width: 12, colour: '#8C7A5E' },
  { reach: 84, width: 20, colour: '#E8D5AC' },
  { reach: 102, width: 10, colour: '#BBA680' },
];
/** Each is a line of no length, which its round ends make a dot. */
const STARS =
  'M-128-52h0M-96 58h0M-70-70h0M-118 8h0M-22-82h0M48-66h0M122-60h0M104 36h0M58 70h0M134 4h0M-34 84h0';

function HalfRings({ side }: { side: 'far' | 'near' }): ReactElement[] {
  const sweep = side === 'far' ? 1 : 0;

  return RINGS.map(({ reach, width, colour }) => (
    <Path
      key={reach}
      d={`M${-reach} 0A${reach} ${reach} 0 0 ${sweep} ${reach} 0`}
      transform="scale(1 0.27)"
      fill="none"
      stroke={colour}
      strokeWidth={width}
    />
  ));
}

/** The example card's picture. It is drawn, since nothing is fetched before a language is chosen. */
export function Saturn(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-125 -60 250 120">
      <Defs>
        <LinearGradient id="bands" x1="0" y1="0" x2="0" y2="1">
          {BANDS.map((colour, index) => (
            <Stop key={colour} offset={index / (BANDS.length - 1)} stopColor={colour} />
          ))}
        </LinearGradient>
        <RadialGradient id="night" cx="0.3" cy="0.3" fx="0.3" fy="0.3" r="0.85">
          <Stop offset={0.45} stopColor="#05060F" stopOpacity={0} />
          <Stop offset={1} stopColor="#05060F" stopOpacity={0.9} />
        </RadialGradient>
      </Defs>
      <Path d={STARS} stroke="#C7D2FE" strokeWidth={1.6} strokeLinecap="round" />
      <G transform="rotate(-16)">
        <HalfRings side="far" />
        <Circle r={47} fill="url(#bands)" />
        <Circle r={47} fill="url(#night)" />
        <HalfRings side="near" />
      </G>
    </Svg>
  );
}
