import { useRef } from 'react';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './List';
import { Sheet, type SheetHandle, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isCritical?: boolean;
  isHidden?: boolean;
  /** Disables the action, and is shown as its description. */
  disabledReason?: string;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  actions: SheetAction[];
}

/** A menu. The chosen action runs after `onClose`, so it can open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const visibleActions = actions.filter((action) => !action.isHidden);
  return (
    <Sheet ref={sheetRef} {...sheetProps}>
      <Column>
        {visibleActions.map((action, index) => (
          <ListRow
            key={index}
            leading={
              <Icon
                name={action.icon}
                size={22}
                color={action.isCritical ? 'statusCritical' : 'textSecondary'}
              />
            }
            title={action.label}
            titleColor={action.isCritical ? 'statusCritical' : 'textPrimary'}
            subtitle={action.disabledReason ?? action.description}
            isDisabled={action.disabledReason !== undefined}
            onPress={() => sheetRef.current?.close(action.onPress)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
