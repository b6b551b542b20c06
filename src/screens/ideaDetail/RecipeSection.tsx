import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Typography from '../../components/Typography';

interface RecipeSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export default function RecipeSection({
  title,
  hint,
  children,
}: RecipeSectionProps): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      </View>
      {children}
    </View>
  );
}
