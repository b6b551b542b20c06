import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Folder from 'lucide-react-native/icons/folder';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import ListGroup from '../../components/ListGroup';
import ListItem from '../../components/ListItem';
import { useChoiceSheet } from '../../components/sheet/useChoiceSheet';
import { useSetting } from '../../hooks/useSetting';
import LinkRow from './LinkRow';
import { useBackupExport } from './useBackupExport';
import { useBackupRestore } from './useBackupRestore';
import { useDataDeletion } from './useDataDeletion';
import { useExportDirectory } from './useExportDirectory';

export default function DataGroup(): ReactElement {
  const navigation = useNavigation();
  const exportDirectory = useSetting('exportDirectory');
  const askChoice = useChoiceSheet();
  const { editDirectory } = useExportDirectory();
  const exportBackup = useBackupExport();
  const restoreBackup = useBackupRestore();
  const deleteAllData = useDataDeletion();

  async function confirmDeletion(): Promise<void> {
    const choice = await askChoice({
      title: 'Delete all data?',
      message:
        'Your plans, favourites, templates, styles, photos and settings will be erased from this app for good. Files you’ve exported and a Pro subscription are kept.',
      choices: [
        { value: 'delete', label: 'Delete everything', variant: 'danger' },
        { value: 'backup', label: 'Back up first', variant: 'secondary' },
      ],
    });
    if (choice === 'backup') {
      await exportBackup();
    } else if (choice === 'delete' && (await deleteAllData())) {
      // Remounts the tabs, which discards their state, such as search text.
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }

  return (
    <ListGroup title="Your data">
      <LinkRow
        icon={Folder}
        title="Export folder"
        detail={exportDirectory?.name ?? 'Ask each time'}
        onPress={editDirectory}
      />
      <LinkRow
        icon={Archive}
        title="Back up"
        detail="Plans are only on this phone"
        onPress={exportBackup}
      />
      <LinkRow
        icon={ArchiveRestore}
        title="Restore from a backup"
        onPress={restoreBackup}
      />
      <ListItem
        icon={Trash}
        title="Delete all data"
        isDestructive
        onPress={confirmDeletion}
      />
    </ListGroup>
  );
}
