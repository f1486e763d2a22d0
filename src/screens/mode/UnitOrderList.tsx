import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ScrollView, StyleSheet } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { ModePreview } from '../../api/modes';
import type { Unit } from '../../api/types';
import { ScrollLockContext } from '../../components/ScrollLockContext';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../theme/tokens';
import { UnitOrderRow } from './UnitOrderRow';

interface UnitOrderListProps {
  units: Unit[];
  preview: ModePreview | undefined;
  /** The enclosing view, which scrolls while a unit is held at its edge. */
  scrollRef: AnimatedRef<ScrollView>;
  onReorder: (unitIds: string[]) => void;
}

export function UnitOrderList({ units, preview, scrollRef, onReorder }: UnitOrderListProps) {
  const { t } = useTranslation();
  const setScrollLocked = use(ScrollLockContext);
  const isSortable = units.length > 1;

  function moveUnitUp(unit: Unit, index: number) {
    const unitIds = units.map(({ id }) => id).filter(id => id !== unit.id);
    unitIds.splice(index - 1, 0, unit.id);
    onReorder(unitIds);
    AccessibilityInfo.announceForAccessibility(
      t('mode.order.moved', { unit: unit.name, position: index }),
    );
  }

  return (
    <>
      <SectionLabel style={styles.label}>
        {t(isSortable ? 'mode.order.title' : 'mode.order.singleTitle')}
      </SectionLabel>
      <Sortable.Grid
        data={units}
        keyExtractor={unit => unit.id}
        rowGap={spacing.sm}
        scrollableRef={scrollRef}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => setScrollLocked(true)}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          setScrollLocked(false);
          if (fromIndex !== toIndex) onReorder(data.map(({ id }) => id));
        }}
        renderItem={({ item: unit, index }) => (
          <UnitOrderRow
            unit={unit}
            position={index + 1}
            planned={preview?.units.find(({ id }) => id === unit.id)}
            isSortable={isSortable}
            onMoveUp={() => moveUnitUp(unit, index)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.xs } });
