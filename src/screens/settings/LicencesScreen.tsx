import type { ReactElement } from 'react';
import { View } from 'react-native';
import EmojiIcon from '../../components/illustration/EmojiIcon';
import ScrollContent from '../../components/layout/ScrollContent';
import StackScreenLayout from '../../components/layout/StackScreenLayout';
import ListGroup from '../../components/ListGroup';
import { useSheet } from '../../components/sheet/SheetContext';
import Typography from '../../components/Typography';
import { useServices } from '../../services/ServicesContext';
import CreditDetails from './CreditDetails';
import { type Credit, listAssetCredits, listLibraryCredits } from './credits';
import LinkRow from './LinkRow';

export default function LicencesScreen(): ReactElement {
  const { platform } = useServices().device;
  const openSheet = useSheet();

  function renderCredit(credit: Credit, leading?: ReactElement): ReactElement {
    return (
      <LinkRow
        key={credit.title}
        title={credit.title}
        detail={credit.detail}
        leading={leading}
        onPress={() =>
          openSheet({
            title: credit.title,
            renderContent: () => <CreditDetails credit={credit} />,
          })
        }
      />
    );
  }

  return (
    <StackScreenLayout title="Licences and credits">
      <ScrollContent>
        <View className="gap-5">
          <Typography color="textSecondary">
            Second Supper is made with good ingredients. Our thanks to everyone
            who shared them.
          </Typography>
          <ListGroup title="Credits">
            {listAssetCredits(platform).map(credit =>
              renderCredit(
                credit,
                <EmojiIcon name={credit.emojiName} size={32} />,
              ),
            )}
          </ListGroup>
          <ListGroup title="Libraries">
            {listLibraryCredits(platform).map(credit => renderCredit(credit))}
          </ListGroup>
        </View>
      </ScrollContent>
    </StackScreenLayout>
  );
}
