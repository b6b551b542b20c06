import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import Button from '../../components/Button';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import { useContentStyle } from '../../components/layout/useContentStyle';
import ProBoundary from '../../components/ProBoundary';
import QueryBoundary from '../../components/QueryBoundary';
import StatusPanel from '../../components/StatusPanel';
import Typography from '../../components/Typography';
import { useCustomStyleActions } from '../../hooks/ideas/useCustomStyleActions';
import { useCustomStyles } from '../../hooks/ideas/useCustomStyles';
import { useIsPro } from '../../hooks/billing/useIsPro';
import type { StackRouteProps } from '../../navigation/routes';
import CustomStyleCard from './CustomStyleCard';

export default function CustomStylesScreen({
  navigation,
}: StackRouteProps<'CustomStyles'>): ReactElement {
  const contentStyle = useContentStyle();
  const isPro = useIsPro();
  const stylesQuery = useCustomStyles();
  const { removeStyle } = useCustomStyleActions();

  const header = (
    <Typography color="textSecondary">
      These join the built-in styles when you get ideas. Tap one to change it.
    </Typography>
  );
  const emptyPanel = (
    <QueryBoundary query={stylesQuery} subject="your styles">
      {() => (
        <StatusPanel
          emojiName="herb"
          title="Cook it your way"
          message="Name the seasonings you reach for and how you like to cook, and your ideas will follow."
        />
      )}
    </QueryBoundary>
  );

  return (
    <StackScreenLayout
      title="Custom styles"
      footer={
        isPro ? (
          <Button
            label="New style"
            icon={Plus}
            className="grow"
            onPress={() => navigation.navigate('CustomStyleEditor')}
          />
        ) : undefined
      }
    >
      <ProBoundary subject="custom styles">
        <FlatList
          data={stylesQuery.data}
          renderItem={({ item: customStyle }) => (
            <View className="pt-3">
              <CustomStyleCard
                customStyle={customStyle}
                onEdit={() =>
                  navigation.navigate('CustomStyleEditor', { customStyle })
                }
                onDelete={() => removeStyle(customStyle)}
              />
            </View>
          )}
          initialNumToRender={6}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={stylesQuery.data?.length ? header : undefined}
          ListEmptyComponent={emptyPanel}
        />
      </ProBoundary>
    </StackScreenLayout>
  );
}
