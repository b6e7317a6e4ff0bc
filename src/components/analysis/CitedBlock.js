import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSettings } from '../../hooks';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { SourceDialog } from './SourceDialog';

/** Content with its citation below it; a tap opens the full reference. A screen reader says `spokenText` if given. */
export function CitedBlock({ citation, spokenText, style, children }) {
  const sourceDisplay = useSettings((settings) => settings.sourceDisplay);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={spokenText && `${spokenText}. ${citation.short}`}
        style={[styles.block, style]}
        onPress={() => setIsOpen(true)}
      >
        {children}
        <Typography variant="small" tone="info">
          <Icon name="book-outline" tone="info" size={14} /> {citation[sourceDisplay]}
        </Typography>
      </Touchable>
      {isOpen && <SourceDialog citation={citation} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** A limit, note or caution: `text` with an optional `citation`. */
export function Remark({ text, citation }) {
  const content = <Typography>{text}</Typography>;
  return citation ? <CitedBlock citation={citation}>{content}</CitedBlock> : content;
}

export function RemarkList({ remarks }) {
  return remarks.map((remark) => <Remark key={remark.text} {...remark} />);
}

const styles = StyleSheet.create({ block: { gap: 2 } });
