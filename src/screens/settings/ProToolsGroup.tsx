import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import LayoutList from 'lucide-react-native/icons/layout-list';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import ListGroup from '../../components/ListGroup';
import ProBadge from '../../components/ProBadge';
import { useIsPro } from '../../hooks/useIsPro';
import { useProGate } from '../../hooks/useProGate';
import LinkRow from './LinkRow';

const ROWS = [
  { routeName: 'Templates', title: 'Templates', icon: LayoutList },
  { routeName: 'CustomStyles', title: 'Custom styles', icon: ChefHat },
  { routeName: 'History', title: 'Week history', icon: RotateCcwClock },
] as const;

export default function ProToolsGroup(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const requirePro = useProGate();

  return (
    <ListGroup title="Planning tools">
      {ROWS.map(({ routeName, title, icon }) => (
        <LinkRow
          key={routeName}
          icon={icon}
          title={title}
          trailing={isPro ? undefined : <ProBadge />}
          onPress={() => requirePro(() => navigation.navigate(routeName))}
        />
      ))}
    </ListGroup>
  );
}
