import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import IconButton from './IconButton';
import TextField from './TextField';

interface FavouriteSearchFieldProps {
  query: string;
  isInSheet?: boolean;
  onChange(query: string): void;
}

export default function FavouriteSearchField({
  query,
  isInSheet,
  onChange,
}: FavouriteSearchFieldProps): ReactElement {
  return (
    <TextField
      label="Search favourites"
      placeholder="Search favourites"
      isLabelHidden
      isInSheet={isInSheet}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
