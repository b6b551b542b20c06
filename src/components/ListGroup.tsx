import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Card from './Card';
import Typography from './Typography';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a rule between each pair. */
export default function ListGroup({
  title,
  children,
}: ListGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Typography role="heading" variant="overline" color="textSecondary">
          {title}
        </Typography>
      )}
      <Card className="px-4">
        {Children.map(Children.toArray(children), (row, index) => (
          <View
            className={index > 0 ? 'border-t border-border' : 'border-border'}
          >
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
