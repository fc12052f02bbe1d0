import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { spacing } from '@/theme';

const ACTIONS = [
  { name: 'add', icon: 'plus', route: 'AddBike' },
  { name: 'import', icon: 'cloud-download-outline', route: 'ImportBikes' },
  { name: 'join', icon: 'qrcode-scan', route: 'Join' },
] as const;

export function GarageActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap>
      {ACTIONS.map(({ name, icon, route }) => (
        <Button
          key={name}
          isCompact
          icon={icon}
          label={t(`garage.actions.${name}`)}
          onPress={() => navigation.navigate(route)}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '26%', paddingHorizontal: spacing.small },
});
