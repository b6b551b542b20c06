import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import { useContentStyle } from '../../components/layout/useContentStyle';
import ProBoundary from '../../components/ProBoundary';
import QueryBoundary from '../../components/QueryBoundary';
import StatusPanel from '../../components/StatusPanel';
import { clampToToday } from '../../domain/planning/localDate';
import { findWeekStartDate } from '../../domain/planning/weeks';
import { useApplyTemplate } from '../../hooks/planning/useApplyTemplate';
import { useIsPro } from '../../hooks/billing/useIsPro';
import { useSetting } from '../../hooks/useSetting';
import { useTemplates } from '../../hooks/planning/useTemplates';
import { useToday } from '../../hooks/useToday';
import { useWeekTools } from '../../hooks/planning/useWeekTools';
import type { StackRouteProps } from '../../navigation/routes';
import TargetWeekRow from './TargetWeekRow';
import TemplateCard from './TemplateCard';

export default function TemplatesScreen({
  route,
}: StackRouteProps<'Templates'>): ReactElement {
  const contentStyle = useContentStyle();
  const isPro = useIsPro();
  const templatesQuery = useTemplates();
  const hasTemplates = Boolean(templatesQuery.data?.length);
  const applyTemplate = useApplyTemplate();
  const { saveWeekAsTemplate } = useWeekTools();
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const [chosenDate, setChosenDate] = useState(route.params?.weekStartDate);
  const weekStartDate = findWeekStartDate(
    clampToToday(chosenDate, today),
    weekStart,
  );

  const emptyPanel = (
    <QueryBoundary query={templatesQuery} subject="your templates">
      {() => (
        <StatusPanel
          emojiName="bookmark-tabs"
          title="No templates yet"
          message="Save a week that worked, and plan it again in one tap."
        >
          <Button
            label="Save this week"
            icon={BookmarkPlus}
            onPress={() => saveWeekAsTemplate(weekStartDate)}
          />
        </StatusPanel>
      )}
    </QueryBoundary>
  );

  return (
    <StackScreenLayout
      title="Templates"
      actions={
        isPro &&
        hasTemplates && (
          <IconButton
            icon={BookmarkPlus}
            label="Save this week"
            onPress={() => saveWeekAsTemplate(weekStartDate)}
          />
        )
      }
    >
      <ProBoundary subject="templates">
        <FlatList
          data={templatesQuery.data}
          keyExtractor={({ template }) => template.id}
          renderItem={({ item: { template, ideas } }) => (
            <View className="pt-3">
              <TemplateCard
                template={template}
                ideas={ideas}
                onApply={() =>
                  applyTemplate({
                    templateNights: template.nights,
                    sourceLabel: `“${template.name}”`,
                    weekStartDate,
                  })
                }
              />
            </View>
          )}
          initialNumToRender={3}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            hasTemplates ? (
              <TargetWeekRow
                weekStartDate={weekStartDate}
                onChange={setChosenDate}
              />
            ) : undefined
          }
          ListEmptyComponent={emptyPanel}
        />
      </ProBoundary>
    </StackScreenLayout>
  );
}
