import { containsBirthDate } from './dates';
import { containsIdNumber } from './idNumbers';
import { containsName } from './names';
import { normaliseText } from './text';

export const MAX_LABEL_LENGTH = 40;

/**
 * Returns why `label` is refused for a case or a series, or null if it is accepted. An empty label is accepted.
 * @returns {'tooLong' | 'idNumber' | 'date' | 'name' | null}
 */
export function labelProblem(label) {
  if (!label) return null;
  if (label.length > MAX_LABEL_LENGTH) return 'tooLong';

  const text = normaliseText(label);
  const lowerCaseText = text.toLowerCase();
  if (containsIdNumber(lowerCaseText)) return 'idNumber';
  if (containsBirthDate(lowerCaseText)) return 'date';
  if (containsName(text)) return 'name';
  return null;
}
