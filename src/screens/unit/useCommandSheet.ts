import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import uuid from 'react-native-uuid';
import { storeCommand, subscribeToCommandResult } from '../../api/commands';
import type { Command } from '../../api/types';
import { showToast } from '../../components/Toast';
import { formatCommandTitle, getUnitAction } from './commandDisplay';
import type { SheetTarget } from './CommandSheet';
import type { UnitAction } from './controlRules';

/** The sheet's state. `target` outlives `isVisible`, so the content stays while the sheet closes. */
export function useCommandSheet(unitName: string) {
  const [target, setTarget] = useState<SheetTarget | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const visibleCommandId = useRef<string>(undefined);

  useEffect(() => {
    visibleCommandId.current = isVisible ? target?.commandId : undefined;
    return () => {
      visibleCommandId.current = undefined;
    };
  }, [isVisible, target]);

  function announceResult(command: Command): void {
    const result = formatCommandTitle(command, unitName);
    if (visibleCommandId.current === command.id) AccessibilityInfo.announceForAccessibility(result);
    else showToast(result, command.status === 'done' ? 'success' : 'critical');
  }

  function openSheet(nextTarget: SheetTarget): void {
    setTarget(nextTarget);
    setIsVisible(true);
  }

  return {
    target,
    isVisible,
    openConfirmation(action: UnitAction) {
      const commandId = uuid.v4();
      subscribeToCommandResult(commandId, announceResult);
      openSheet({ commandId, action });
    },
    openProgress(command: Command) {
      storeCommand(command);
      openSheet({ commandId: command.id, action: getUnitAction(command) });
    },
    close: () => setIsVisible(false),
  };
}
