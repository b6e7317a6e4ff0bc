import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../hooks';

export const ICON_FONT = Ionicons.font;

/** A decorative icon: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'accent' }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
