import { PixelRatio } from 'react-native';
import { IMAGE_PIXELS } from '../../../stores/share/shareStore';

/**
 * One pixel of the shared image, in points. A view of 1080×1350 real pixels is captured sharp and
 * in 6 MB, where one of as many points would take nine times that on most phones.
 */
export const PX = 1 / PixelRatio.get();

export const CARD_SIZE = { width: IMAGE_PIXELS.width * PX, height: IMAGE_PIXELS.height * PX };
