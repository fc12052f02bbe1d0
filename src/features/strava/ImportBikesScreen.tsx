import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsOnline } from '@/sync/queries';
import { spacing } from '@/theme';

import { ImportForm } from './ImportForm';
import { StravaBikesFallback } from './StravaBikesFallback';
import { useStravaBikes } from './useStravaBikes';

export function ImportBikesScreen({ navigation, route }: RootScreenProps<'ImportBikes'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useStravaBikes();
  const isFirstRun = route.params?.isFirstRun;
  return (
    <Screen>
      <ScreenHeader
        title={t('strava.import.title')}
        subtitle={t('strava.import.subtitle')}
        onBack={isFirstRun ? undefined : navigation.goBack}
        actions={
          isFirstRun && (
            <Button
              variant="text"
              label={t('strava.import.skip')}
              onPress={navigation.goBack}
              style={styles.skip}
            />
          )
        }
      />
      {query.bikes?.length ? (
        <ImportForm bikes={query.bikes} query={query} />
      ) : (
        <ScreenScrollView>
          <StravaBikesFallback query={query} />
          {isOnline && !query.isFetching && (
            <Button
              icon="plus"
              label={t('garage.empty.addByHand')}
              onPress={() => navigation.replace('AddBike')}
            />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { paddingHorizontal: spacing.medium },
});
