import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement } from 'react';
import Icon from '../../components/Icon';
import ListItem from '../../components/ListItem';

const CHEVRON = <Icon icon={ChevronRight} color="textSecondary" size={18} />;

/** A row that opens a screen, a sheet or a picker. `trailing` defaults to a chevron. */
export default function LinkRow({
  trailing = CHEVRON,
  ...itemProps
}: ComponentProps<typeof ListItem>): ReactElement {
  return <ListItem {...itemProps} trailing={trailing} />;
}
