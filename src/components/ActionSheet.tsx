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
export function ActionSheet({ actions, onClose, ...sheetProps }: ActionSheetProps) {
  const sheetRef = useRef<SheetHandle>(null);
  const chosenActionRef = useRef<SheetAction>(null);
  const visibleActions = actions.filter((action) => !action.isHidden);

  function chooseAction(action: SheetAction) {
    chosenActionRef.current = action;
    sheetRef.current?.close();
  }

  function runChosenAction() {
    onClose();
    chosenActionRef.current?.onPress();
  }

  return (
    <Sheet ref={sheetRef} onClose={runChosenAction} {...sheetProps}>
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
            onPress={() => chooseAction(action)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
