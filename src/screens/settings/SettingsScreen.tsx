import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import ScrollContent from '../../components/layout/ScrollContent';
import TabScreenLayout from '../../components/layout/TabScreenLayout';
import ListGroup from '../../components/ListGroup';
import Typography from '../../components/Typography';
import type { TabRouteProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import AppIcon from './AppIcon';
import DataGroup from './DataGroup';
import EntitlementCard from './EntitlementCard';
import LinkRow from './LinkRow';
import PreferencesGroup from './PreferencesGroup';
import ProToolsGroup from './ProToolsGroup';

export default function SettingsScreen({
  navigation,
}: TabRouteProps<'Settings'>): ReactElement {
  const { appVersion } = useServices().device;

  return (
    <TabScreenLayout subtitle="Make it yours" title="Settings">
      <ScrollContent>
        <View className="gap-5">
          <EntitlementCard />
          <PreferencesGroup />
          <ProToolsGroup />
          <DataGroup />
          <ListGroup title="About">
            <LinkRow
              icon={ShieldCheck}
              title="Privacy"
              detail="No account, ads or tracking"
              onPress={() => navigation.navigate('Privacy')}
            />
            <LinkRow
              icon={ScrollText}
              title="Licences and credits"
              onPress={() => navigation.navigate('Licences')}
            />
          </ListGroup>
          <View className="items-center py-2">
            <AppIcon />
            <Typography variant="subheading" className="mt-2">
              Second Supper
            </Typography>
            <Typography variant="caption" color="textSecondary">
              Version {appVersion}
            </Typography>
          </View>
        </View>
      </ScrollContent>
    </TabScreenLayout>
  );
}
