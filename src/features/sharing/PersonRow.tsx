import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/List';
import { NameText } from '@/components/NameText';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useNow } from '@/components/useNow';
import { formatName, getPersonName } from '@/domain/displayNames';
import { joinDetails } from '@/domain/joinDetails';
import type { Person } from '@/domain/people';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useIsOnline, useMutes, useNicknames } from '@/sync/queries';
import { spacing } from '@/theme';

import { describeJoinDate, describeSharedBikes } from './describePerson';
import { useSetMuted } from './sharingMutations';

interface PersonRowProps {
  person: Person;
  isNameAmbiguous: boolean;
  onEditNickname: () => void;
}

export function PersonRow({ person, isNameAmbiguous, onEditNickname }: PersonRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const nicknames = useNicknames();
  const isOnline = useIsOnline();
  const muteMutation = useSetMuted(person.userId);
  const hasActiveMute = useMutes().some(
    (mute) => mute.mutedUserId === person.userId && mute.endedAt === null,
  );
  const isMuted = muteMutation.isPending ? muteMutation.variables : hasActiveMute;
  const displayName = getPersonName(person.userId, person.displayName, nicknames);
  const name = formatName(displayName);
  const details = [
    ...describeSharedBikes(person, nicknames),
    ...(isNameAmbiguous ? [describeJoinDate(person.joinedAt, now, isNameAmbiguous)] : []),
  ];
  const status = t(isMuted ? 'sharing.people.muted' : 'sharing.people.alertsOn');
  const controls = (
    <Row style={styles.controls}>
      <IconButton
        icon="tag-outline"
        accessibilityLabel={t('sharing.people.nicknameNamed', { name })}
        isDisabled={!isOnline}
        onPress={onEditNickname}
      />
      <Row>
        <Text variant="caption" aria-hidden>
          {t('sharing.people.mute')}
        </Text>
        <Switch
          accessibilityLabel={t('sharing.people.muteNamed', { name })}
          isOn={isMuted}
          isDisabled={!isOnline}
          onChange={(isOn) => muteMutation.mutate(isOn, { onError: showErrorToast })}
        />
      </Row>
    </Row>
  );
  const identity = {
    leading: <Avatar name={person.displayName} />,
    title: <NameText variant="bodyMedium" name={displayName} />,
  };

  return (
    <View role="group" aria-label={[name, ...details].join(', ')}>
      {isNarrow ? (
        <>
          <ListRow {...identity} subtitle={joinDetails(...details)} />
          <Row justify="space-between" style={styles.controlsLine}>
            <Text variant="secondary">{status}</Text>
            {controls}
          </Row>
        </>
      ) : (
        <>
          <ListRow {...identity} subtitle={status} trailing={controls} />
          <Text variant="secondary" style={styles.details}>
            {joinDetails(...details)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 0 },
  controlsLine: { marginTop: -spacing.small, marginBottom: spacing.tiny },
  // At full width, because bike names can be long.
  details: { marginTop: -spacing.small, marginBottom: spacing.medium },
});
