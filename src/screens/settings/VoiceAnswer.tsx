import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Typography from '../../components/Typography';

interface VoiceAnswerProps {
  question: string;
  /** Null until the plan has been read. */
  answer: string | null;
}

export default function VoiceAnswer({
  question,
  answer,
}: VoiceAnswerProps): ReactElement {
  return (
    <Card variant="hero" className="gap-3 p-4">
      <View className="max-w-[92%] self-end rounded-card rounded-br-md bg-accent px-4 py-3">
        <Typography variant="label" color="onAccent">
          {question}
        </Typography>
      </View>
      {answer !== null && (
        <View className="max-w-[92%] gap-1 self-start rounded-card rounded-bl-md bg-surfaceMuted px-4 py-3">
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Volume2} size={16} color="textSecondary" />
            <Typography
              variant="overline"
              color="textSecondary"
              className="shrink"
            >
              Today’s answer
            </Typography>
          </View>
          <Typography variant="heading">{answer}</Typography>
        </View>
      )}
    </Card>
  );
}
