import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Flag } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { useNow } from '@/components/useNow';
import { formatDay } from '@/domain/dates';
import { formatPersonName } from '@/domain/displayNames';
import { PendingTag } from '@/features/common/PendingTag';
import { useNicknames, usePendingWrites } from '@/sync/queries';

/** Longer text takes the card's full width, with the byline and Resolve below it. */
const MAX_INLINE_TEXT_LENGTH = 48;

export function FlagCard({ flag, onResolve }: { flag: Flag; onResolve: () => void }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const icon = <IconTile icon="flag-outline" tone="critical" />;
  const byline = <FlagByline flag={flag} />;
  const resolveButton = (
    <Button
      isCompact
      label={t('flags.resolve')}
      accessibilityLabel={t('flags.resolveNamed', { text: flag.text })}
      onPress={onResolve}
    />
  );

  if (!isNarrow && flag.text.length <= MAX_INLINE_TEXT_LENGTH) {
    return (
      <ListCard tone="critical">
        <ListRow leading={icon} title={flag.text} subtitle={byline} trailing={resolveButton} />
      </ListCard>
    );
  }
  return (
    <Card tone="critical">
      <Row gap="medium" align="flex-start">
        {icon}
        <Text variant="bodyMedium" style={styles.text}>
          {flag.text}
        </Text>
      </Row>
      <Row>
        <Column fill>{byline}</Column>
        {resolveButton}
      </Row>
    </Card>
  );
}

function FlagByline({ flag }: { flag: Flag }) {
  const { t } = useTranslation();
  const now = useNow();
  const name = formatPersonName(flag.raisedBy, flag.raisedByName, useNicknames());
  const isPending = usePendingWrites(flag.bikeId).some((write) => write.id === flag.id);
  return (
    <Column gap="tiny" align="flex-start">
      <Text variant="secondary">{t('flags.byline', { name, day: formatDay(flag.at, now) })}</Text>
      {isPending && <PendingTag />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A single line is centred on the icon.
  text: { alignSelf: 'center' },
});
