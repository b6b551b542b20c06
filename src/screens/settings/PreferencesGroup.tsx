import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Leaf from 'lucide-react-native/icons/leaf';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ListGroup from '../../components/ListGroup';
import ListItem from '../../components/ListItem';
import SegmentedControl, {
  type Segment,
} from '../../components/SegmentedControl';
import type { WeekStart } from '../../domain/planning/types';
import { useSetting } from '../../hooks/useSetting';
import { applyVegetarianDefault } from '../../stores/settings';
import { useStores } from '../../stores/StoresContext';
import LinkRow from './LinkRow';
import SwitchRow from './SwitchRow';

const WEEK_START_SEGMENTS: Segment<WeekStart>[] = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
];

export default function PreferencesGroup(): ReactElement {
  const navigation = useNavigation();
  const { settings } = useStores();
  const vegetarianDefault = useSetting('vegetarianDefault');
  const weekStart = useSetting('weekStart');

  return (
    <ListGroup title="Your kitchen">
      <SwitchRow
        icon={Leaf}
        title="Vegetarian by default"
        detail="No meat or fish in ideas"
        isChecked={vegetarianDefault}
        onChange={isChecked =>
          settings.setState(state => applyVegetarianDefault(state, isChecked))
        }
      />
      <View className="pb-3">
        <ListItem icon={CalendarDays} title="First day of the week" />
        <SegmentedControl
          isFullWidth
          label="First day of the week"
          segments={WEEK_START_SEGMENTS}
          value={weekStart}
          onChange={value => settings.setState({ weekStart: value })}
        />
      </View>
      <LinkRow
        icon={Mic}
        title="Widget and voice"
        detail="See or hear tonight’s plan"
        onPress={() => navigation.navigate('VoiceSetup')}
      />
    </ListGroup>
  );
}
