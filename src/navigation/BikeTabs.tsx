import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { BikeHeader } from '@/features/bikes/BikeHeader';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { CurrentBikeProvider } from '@/features/bikes/CurrentBikeProvider';
import { ChainsTab } from '@/features/chains/ChainsTab';
import { NotesTab } from '@/features/notes/NotesTab';
import { RemindersTab } from '@/features/reminders/RemindersTab';
import { useDueRemindersLabel } from '@/features/reminders/useDueRemindersLabel';
import { TimelineTab } from '@/features/timeline/TimelineTab';

import type { BikeTabParams, RootScreenProps } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<BikeTabParams>();

export function BikeScreen({ route }: RootScreenProps<'Bike'>) {
  return (
    <CurrentBikeProvider key={route.params.bikeId} bikeId={route.params.bikeId}>
      <BikeHeader />
      <BikeTabs />
    </CurrentBikeProvider>
  );
}

function BikeTabs() {
  const { t } = useTranslation();
  const dueRemindersLabel = useDueRemindersLabel(useCurrentBike());
  return (
    <Tabs.Navigator backBehavior="none" tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="Chains"
        component={ChainsTab}
        options={createTabOptions(t('common.tabs.chains'), 'link-variant')}
      />
      <Tabs.Screen
        name="Reminders"
        component={RemindersTab}
        options={createTabOptions(t('common.tabs.reminders'), 'bell-outline', dueRemindersLabel)}
      />
      <Tabs.Screen
        name="Timeline"
        component={TimelineTab}
        options={createTabOptions(t('common.tabs.timeline'), 'history')}
      />
      <Tabs.Screen
        name="Notes"
        component={NotesTab}
        options={createTabOptions(t('common.tabs.notes'), 'note-text-outline')}
      />
    </Tabs.Navigator>
  );
}
