import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getToneBackground, getToneBorder, radii, spacing } from '@/theme';

interface SwipeToRemoveProps {
  title: string;
  isEnabled: boolean;
  onRemove: () => void;
  children: (isRevealed: boolean) => ReactNode;
}

export function SwipeToRemove({ title, isEnabled, onRemove, children }: SwipeToRemoveProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The button exists only while it is revealed, so screen readers meet no invisible control.
  const [isRevealed, setIsRevealed] = useState(false);

  function requestRemoval() {
    swipeableRef.current?.close();
    onRemove();
  }

  const renderAction = () => (
    <Column style={styles.actionArea}>
      {isRevealed && (
        <Touchable
          aria-label={t('timeline.remove.named', { title })}
          onPress={requestRemoval}
          style={styles.action}
        >
          <Icon name="trash-can-outline" size={22} color="statusCritical" />
          <Text variant="caption" color="statusCritical" maxFontSizeMultiplier={1.3}>
            {t('timeline.remove.swipe')}
          </Text>
        </Touchable>
      )}
    </Column>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      // On a closed row, a drag to the right belongs to the system's back gesture.
      dragOffsetFromLeftEdge={isRevealed ? undefined : Number.MAX_SAFE_INTEGER}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The row slides to the screen's edge instead of being cut at the page margin.
  container: { overflow: 'visible' },
  actionArea: { width: 88, paddingLeft: spacing.small },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: getToneBorder('critical'),
    backgroundColor: getToneBackground('critical'),
  },
});
