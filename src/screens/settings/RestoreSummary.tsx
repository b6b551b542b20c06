import type { ReactElement } from 'react';
import EmojiIcon from '../../components/illustration/EmojiIcon';
import ListGroup from '../../components/ListGroup';
import ListItem from '../../components/ListItem';
import Typography from '../../components/Typography';
import type { Backup, RecordCounts } from '../../domain/exports/backup/types';

const ROWS = [
  { tableName: 'nights', title: 'Nights', emojiName: 'spiral-calendar' },
  { tableName: 'favourites', title: 'Favourites', emojiName: 'red-heart' },
  { tableName: 'templates', title: 'Templates', emojiName: 'bookmark-tabs' },
  { tableName: 'customStyles', title: 'Custom styles', emojiName: 'herb' },
] as const;

interface RestoreSummaryProps {
  backup: Backup;
  currentCounts: RecordCounts;
}

/** Compares the contents of `backup` with the records that it would replace. */
export default function RestoreSummary({
  backup,
  currentCounts,
}: RestoreSummaryProps): ReactElement {
  return (
    <ListGroup title="In the backup">
      {ROWS.map(({ tableName, title, emojiName }) => (
        <ListItem
          key={tableName}
          title={title}
          detail={
            currentCounts[tableName] === 0
              ? 'None on this phone'
              : `Replaces ${currentCounts[tableName]} on this phone`
          }
          leading={<EmojiIcon name={emojiName} size={28} />}
          trailing={
            <Typography variant="heading">
              {backup[tableName].length}
            </Typography>
          }
        />
      ))}
    </ListGroup>
  );
}
