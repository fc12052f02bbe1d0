import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatBikeName } from '@/domain/displayNames';
import type { PresetUsage } from '@/domain/presets';
import { useNicknames } from '@/sync/queries';

/** One line for each bike: "Road Bike · Chain A, Chain B". */
export function PresetUsageList({ usages }: { usages: PresetUsage[] }) {
  const nicknames = useNicknames();
  return (
    <Column gap="tiny">
      {usages.map(({ bike, chains }) => (
        <Row key={bike.id}>
          <Icon name="link-variant" size={16} />
          <Text variant="secondary">
            <Text variant="secondary" color="textPrimary">
              {formatBikeName(bike, nicknames)}
            </Text>
            {` · ${chains.map((chain) => chain.label).join(', ')}`}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
