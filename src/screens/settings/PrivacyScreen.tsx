import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import EmojiIcon from '../../components/illustration/EmojiIcon';
import ScrollContent from '../../components/layout/ScrollContent';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import Typography from '../../components/Typography';
import { useServices } from '../../services/ServicesContext';
import { listPrivacySections } from './privacyStatement';

export default function PrivacyScreen(): ReactElement {
  const { platform } = useServices().device;

  return (
    <StackScreenLayout title="Privacy">
      <ScrollContent>
        <View className="items-center gap-2 rounded-hero bg-successSurface px-5 py-6">
          <View className="mb-1 h-20 w-20 items-center justify-center rounded-full bg-surface">
            <EmojiIcon name="locked" size={46} />
          </View>
          <Typography role="heading" variant="title" className="text-center">
            What’s in your fridge stays on your phone
          </Typography>
          <Typography color="success" className="text-center">
            There’s no account, advertising, analytics or tracking.
          </Typography>
        </View>
        {listPrivacySections(platform).map(({ emojiName, title, text }) => (
          <Card key={title} className="gap-2 p-4">
            <View className="flex-row items-center gap-2.5">
              <EmojiIcon name={emojiName} size={28} />
              <Typography role="heading" variant="heading" className="flex-1">
                {title}
              </Typography>
            </View>
            <Typography color="textSecondary">{text}</Typography>
          </Card>
        ))}
      </ScrollContent>
    </StackScreenLayout>
  );
}
