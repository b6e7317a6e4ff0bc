import { Column } from '../Layout';

/** Presents a picture to screen readers as one image with `description` as its text alternative. */
export function Figure({ description, gap = 4, children }) {
  return (
    <Column accessible role="img" aria-label={description} gap={gap}>
      {children}
    </Column>
  );
}
