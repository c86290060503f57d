import { createContext, type ReactElement, type ReactNode } from 'react';
import { PINNED_FONT_SCALE } from './theme';

export const MostFontScaleContext = createContext(Infinity);

/** Goes round whatever cannot scroll, whose text follows the system's size only part of the way. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <MostFontScaleContext value={PINNED_FONT_SCALE}>{children}</MostFontScaleContext>;
}
