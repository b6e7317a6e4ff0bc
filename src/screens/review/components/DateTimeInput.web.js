import { format } from 'date-fns/format';
import { CONTROL_RADIUS, FONT_FAMILIES } from '../../../constants';
import { usePalette } from '../../../hooks';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  padding: '0 12px',
  borderRadius: CONTROL_RADIUS,
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 17,
};

/** `value` is an ISO string or null. */
export function DateTimeInput({ label, value, onChange }) {
  const palette = usePalette();
  const colours = {
    color: palette.text,
    backgroundColor: palette.inset,
    border: `1px solid ${palette.controlOutline}`,
    colorScheme: palette.isDark ? 'dark' : 'light',
  };
  return (
    <input
      type="datetime-local"
      data-testid="sample-time"
      aria-label={label}
      // Limits the year to the four digits that the stored format accepts.
      max="2999-12-31T23:59"
      value={value ? format(value, "yyyy-MM-dd'T'HH:mm") : ''}
      onChange={({ target }) => onChange(target.value ? new Date(target.value).toISOString() : null)}
      style={{ ...INPUT_STYLE, ...colours }}
    />
  );
}
