import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import type { LocalDate } from '../../domain/planning/types';
import type { TabRouteProps } from '../../navigation/routes';

interface PlanningButtonsProps {
  date: LocalDate;
  /** Narrows both buttons, so that they share a row on a small phone. */
  isCompact?: boolean;
}

export default function PlanningButtons({
  date,
  isCompact = false,
}: PlanningButtonsProps): ReactElement {
  const navigation = useNavigation<TabRouteProps<'Tonight'>['navigation']>();
  return (
    <>
      <Button
        label="Cook from leftovers"
        icon={isCompact ? undefined : Camera}
        className="max-w-full grow"
        onPress={() => navigation.navigate('Scan')}
      />
      <Button
        label="Add by name"
        variant={isCompact ? 'text' : 'secondary'}
        className="max-w-full grow"
        onPress={() => navigation.navigate('NightEditor', { date })}
      />
    </>
  );
}
