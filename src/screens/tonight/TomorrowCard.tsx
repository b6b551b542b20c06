import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import MealThumbnail from '../../components/illustration/MealThumbnail';
import NotesLine from '../../components/NotesLine';
import Typography from '../../components/Typography';
import { getNightTitle } from '../../domain/planning/nights';
import type { NightWithIdeas } from '../../domain/planning/types';

export default function TomorrowCard({
  night,
}: {
  night: NightWithIdeas;
}): ReactElement {
  const navigation = useNavigation();
  const isEmpty = night.status === 'empty';

  return (
    <Card
      className="flex-row items-center gap-3 p-3"
      onPress={() => navigation.navigate('NightEditor', { date: night.date })}
    >
      {isEmpty ? (
        <View className="h-12 w-12 items-center justify-center rounded-control bg-surfaceMuted">
          <Icon icon={Plus} color="textSecondary" />
        </View>
      ) : (
        <MealThumbnail meal={night} size={48} />
      )}
      <View className="flex-1">
        <Typography variant="overline" color="textSecondary">
          Tomorrow
        </Typography>
        <Typography variant="heading">
          {isEmpty ? 'Plan a dinner' : getNightTitle(night)}
        </Typography>
        {night.notes !== null && <NotesLine notes={night.notes} />}
      </View>
      <Icon icon={ChevronRight} />
    </Card>
  );
}
