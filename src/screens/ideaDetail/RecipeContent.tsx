import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import FoodIcon from '../../components/illustration/FoodIcon';
import ListGroup from '../../components/ListGroup';
import ListItem from '../../components/ListItem';
import OffscreenContent from '../../components/OffscreenContent';
import SafetyNotice from '../../components/SafetyNotice';
import Typography from '../../components/Typography';
import { getItemFood } from '../../domain/foods/items';
import { capitalizeText } from '../../domain/formatText';
import {
  formatBasicAmount,
  formatBasicName,
  formatIdeaStyle,
  formatKcal,
  METHOD_LABELS,
} from '../../domain/ideas/labels';
import type { Idea, OmissionReason } from '../../domain/ideas/types';
import { THAWING_NOTE } from '../../domain/safetyNote';
import RecipeSection from './RecipeSection';
import StepList from './StepList';

const OMISSION_EXPLANATIONS: Record<OmissionReason, string> = {
  not_vegetarian: 'Not vegetarian',
  exceeds_time_limit: 'Needs more time than you allowed',
  needs_soaking: 'Needs soaking overnight first',
  incompatible: 'Doesn’t suit this dish',
  item_limit: 'There’s enough in this dish already',
};

interface RecipeContentProps {
  idea: Idea;
  /** Set if the screen opens at the steps. */
  onStepsLayout?(event: LayoutChangeEvent): void;
}

export default function RecipeContent({
  idea,
  onStepsLayout,
}: RecipeContentProps): ReactElement {
  const stepsAndNotes = (
    <>
      <View onLayout={onStepsLayout}>
        <RecipeSection title="Steps" hint="Tap one to tick it off">
          <StepList idea={idea} />
        </RecipeSection>
      </View>

      {idea.omittedItems.length > 0 && (
        <RecipeSection title="Left out">
          <ListGroup>
            {idea.omittedItems.map(({ label, reason }, index) => (
              <ListItem
                key={index}
                title={capitalizeText(label)}
                detail={OMISSION_EXPLANATIONS[reason]}
              />
            ))}
          </ListGroup>
        </RecipeSection>
      )}

      <SafetyNotice title={THAWING_NOTE} />
    </>
  );

  return (
    <View className="gap-5 px-gutter pb-6 pt-4">
      <View className="gap-1.5">
        <Typography variant="overline" color="accent">
          {`${formatIdeaStyle(idea.style)} · ${METHOD_LABELS[idea.method]}`}
        </Typography>
        <Typography role="heading" variant="title">
          {idea.title}
        </Typography>
        <View className="flex-row flex-wrap gap-1.5 pt-1.5">
          <Badge icon={Clock} label={`${idea.minutes} min`} />
          <Badge icon={Flame} label={`${formatKcal(idea.kcalApprox)} in all`} />
          <Badge icon={Users} label={`Feeds ${idea.servingCount}`} />
          {idea.vegetarian && (
            <Badge icon={Leaf} tone="success" label="Vegetarian" />
          )}
        </View>
      </View>

      <RecipeSection title="Your food">
        <ListGroup>
          {idea.items.map((item, index) => (
            <ListItem
              key={index}
              title={item.label}
              leading={<FoodIcon food={getItemFood(item)} size={28} />}
              trailing={
                <Typography
                  variant="caption"
                  color="textSecondary"
                  className="max-w-[45%] text-right"
                >
                  {item.isMain
                    ? `${item.piecesLabel} · ${item.state}`
                    : item.piecesLabel}
                </Typography>
              }
            />
          ))}
        </ListGroup>
      </RecipeSection>

      <RecipeSection title="Basics">
        <View className="flex-row flex-wrap gap-2">
          {idea.basics.map(basic => (
            <Card key={basic.name} className="max-w-full grow px-3.5 py-3">
              <Typography variant="heading">
                {formatBasicAmount(basic)}
              </Typography>
              <Typography variant="caption" color="textSecondary">
                {formatBasicName(basic, idea)}
              </Typography>
            </Card>
          ))}
        </View>
      </RecipeSection>

      {onStepsLayout ? (
        stepsAndNotes
      ) : (
        <OffscreenContent>{stepsAndNotes}</OffscreenContent>
      )}
    </View>
  );
}
