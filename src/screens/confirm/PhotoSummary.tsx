import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useStore } from 'zustand';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Typography from '../../components/Typography';
import PressTarget from '../../components/PressTarget';
import { useSheet } from '../../components/sheet/SheetContext';
import type { DetectionOutcome } from '../../domain/confirmation/types';
import { useStores } from '../../stores/StoresContext';

const OUTCOME_TEXTS: Record<
  DetectionOutcome,
  { title: string; message: string }
> = {
  found: {
    title: 'From your photo',
    message: 'Add anything we missed.',
  },
  empty: {
    title: 'We couldn’t spot any food',
    message: 'Type it in, or try another photo.',
  },
  timeout: {
    title: 'That photo took too long',
    message: 'We stopped after 10 seconds. Type it in, or try again.',
  },
  failed: {
    title: 'We couldn’t read that photo',
    message: 'Type it in, or try another photo.',
  },
};

interface PhotoSummaryProps {
  outcome: DetectionOutcome;
  /** With rows, the card is compact and omits its advice. */
  hasRows: boolean;
}

export default function PhotoSummary({
  outcome,
  hasRows,
}: PhotoSummaryProps): ReactElement {
  const navigation = useNavigation();
  const openSheet = useSheet();
  const photoUris = useStore(
    useStores().scanSession,
    session => session.photoUris,
  );
  const { title, message } = OUTCOME_TEXTS[outcome];

  function showPhotos(): Promise<unknown> {
    return openSheet({
      title: photoUris.length > 1 ? 'Your photos' : 'Your photo',
      message: 'Photos stay on this phone and are removed after 24 hours.',
      renderContent: () =>
        photoUris.map(uri => (
          <Image
            key={uri}
            source={{ uri }}
            accessible
            aria-label="Your photo"
            resizeMode="contain"
            className="aspect-square w-full rounded-card bg-surfaceMuted"
          />
        )),
    });
  }

  return (
    <Card className="flex-row items-center gap-3 p-2">
      {photoUris.length > 0 && (
        <PressTarget aria-label="See your photo" onPress={showPhotos}>
          <Image
            source={{ uri: photoUris.at(-1) }}
            className={clsx(
              'rounded-control bg-surfaceMuted',
              hasRows ? 'h-12 w-12' : 'h-20 w-20',
            )}
          />
        </PressTarget>
      )}
      <View className="flex-1">
        <Typography variant="label">{title}</Typography>
        {!hasRows && (
          <Typography variant="caption" color="textSecondary">
            {message}
          </Typography>
        )}
      </View>
      <IconButton
        icon={ImagePlus}
        label="Add another photo"
        onPress={() =>
          navigation.navigate(
            'Tabs',
            { screen: 'Scan', params: { shouldAppend: true } },
            { pop: true },
          )
        }
      />
    </Card>
  );
}
