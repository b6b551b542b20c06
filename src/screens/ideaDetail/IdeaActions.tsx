import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import ActionBar from '../../components/layout/ActionBar';
import { getConfirmedItems } from '../../domain/confirmation/rows';
import { EMPTY_SCAN_SESSION } from '../../domain/confirmation/types';
import type { Idea } from '../../domain/ideas/types';
import { useNightPicker } from '../../hooks/planning/useNightPicker';
import { useNights } from '../../hooks/planning/useNights';
import { usePlanMeal } from '../../hooks/planning/usePlanMeal';
import { useToday } from '../../hooks/useToday';
import { useStores } from '../../stores/StoresContext';

export default function IdeaActions({ idea }: { idea: Idea }): ReactElement {
  const navigation = useNavigation();
  const isFromScanSession = useNavigationState(state =>
    state.routes.some(route => route.name === 'Ideas'),
  );
  const { scanSession } = useStores();
  const today = useToday();
  const isPlannedTonight = useNights(today, 1).data?.[0].ideaId === idea.id;
  const planMeal = usePlanMeal();
  const pickNight = useNightPicker();
  const meal = { name: idea.title, idea };

  async function addToTonight(): Promise<void> {
    if (!isPlannedTonight && !(await planMeal(today, meal))) {
      return;
    }
    navigation.navigate('Tabs', { screen: 'Tonight' }, { pop: true });
    if (isFromScanSession) {
      scanSession.setState(({ rows }) => ({
        ...EMPTY_SCAN_SESSION,
        previousItems: getConfirmedItems(rows),
      }));
    }
  }

  async function addToAnotherNight(): Promise<void> {
    const date = await pickNight({
      title: 'Which night?',
      excludedDate: today,
    });
    if (date !== undefined) {
      await planMeal(date, meal);
    }
  }

  return (
    <ActionBar>
      <Button
        label="Add to another night"
        variant="secondary"
        className="grow-[4] basis-[148px]"
        onPress={addToAnotherNight}
      />
      <Button
        label={isPlannedTonight ? 'Back to Tonight' : 'Add to tonight'}
        className="grow-[3] basis-[124px]"
        onPress={addToTonight}
      />
    </ActionBar>
  );
}
