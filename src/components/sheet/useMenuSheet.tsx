import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import ListGroup from '../ListGroup';
import ListItem from '../ListItem';
import { useSheet } from './SheetContext';

export interface MenuItem {
  title: string;
  icon: LucideIcon;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onSelect(): unknown;
}

interface MenuOptions {
  title: string;
  message?: string;
  /** A null item is omitted. */
  groups: { title?: string; items: (MenuItem | null)[] }[];
}

/** Returns a function that lists actions in a sheet, and runs the chosen one after the sheet has closed. */
export function useMenuSheet(): (options: MenuOptions) => Promise<void> {
  const openSheet = useSheet();
  return async ({ title, message, groups }) => {
    const selectedItem = await openSheet<MenuItem>({
      title,
      message,
      renderContent: close =>
        groups.map((group, index) => (
          <ListGroup key={index} title={group.title}>
            {group.items
              .filter(item => item !== null)
              .map(item => (
                <ListItem
                  key={item.title}
                  {...item}
                  onPress={() => close(item)}
                />
              ))}
          </ListGroup>
        )),
    });
    await selectedItem?.onSelect();
  };
}
