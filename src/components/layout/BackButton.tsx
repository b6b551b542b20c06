import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import IconButton from '../IconButton';

export default function BackButton(): ReactElement {
  const navigation = useNavigation();
  // The screen stays tappable during its exit transition.
  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      onPress={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
