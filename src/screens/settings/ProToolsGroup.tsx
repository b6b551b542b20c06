import { useNavigation } from '@react-navigation/native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import LayoutList from 'lucide-react-native/icons/layout-list';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import ListGroup from '../../components/ListGroup';
import ProBadge from '../../components/ProBadge';
import { useIsPro } from '../../hooks/billing/useIsPro';
import { useProGate } from '../../hooks/billing/useProGate';
import LinkRow from './LinkRow';

export default function ProToolsGroup(): ReactElement {
  const { navigate } = useNavigation();
  const requirePro = useProGate();
  const badge = useIsPro() ? undefined : <ProBadge />;

  return (
    <ListGroup title="Planning tools">
      <LinkRow
        icon={LayoutList}
        title="Templates"
        trailing={badge}
        onPress={() => requirePro(() => navigate('Templates'))}
      />
      <LinkRow
        icon={ChefHat}
        title="Custom styles"
        trailing={badge}
        onPress={() => requirePro(() => navigate('CustomStyles'))}
      />
      <LinkRow
        icon={RotateCcwClock}
        title="Week history"
        trailing={badge}
        onPress={() => requirePro(() => navigate('History'))}
      />
    </ListGroup>
  );
}
