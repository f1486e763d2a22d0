import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkloads, type BoardCounts, type BoardFilter } from '../../api/dispatch';
import { ChipGroup } from '../../components/ChipGroup';
import { SelectionSheet } from '../../components/SelectionSheet';
import { listFilterOptions } from './boardDisplay';
import { listTechnicianOptions } from './workloads';

/** A technician replaces the other filters, so that their counts stay true. */
export interface BoardSelection {
  filter: BoardFilter;
  technicianId?: string;
}

interface BoardFiltersProps {
  counts: BoardCounts | undefined;
  value: BoardSelection;
  onChange: (selection: BoardSelection) => void;
}

export function BoardFilters({ counts, value, onChange }: BoardFiltersProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const technicians = listTechnicianOptions(useWorkloads().data ?? []);
  const technicianName = technicians.find(option => option.value === value.technicianId)?.label;
  const technicianChip = {
    value: 'technician',
    label: technicianName ?? t('board.filters.technician'),
  } as const;
  return (
    <>
      <ChipGroup<BoardFilter | 'technician'>
        label={t('board.filters.label')}
        options={[
          ...listFilterOptions(counts, value.filter),
          ...(technicians.length > 0 ? [technicianChip] : []),
        ]}
        value={value.technicianId ? 'technician' : value.filter}
        onChange={filter =>
          filter === 'technician' ? setIsSheetVisible(true) : onChange({ filter })
        }
      />
      <SelectionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('board.filters.technician')}
        options={technicians}
        value={value.technicianId}
        onSelect={technicianId => onChange({ filter: 'orders', technicianId })}
      />
    </>
  );
}
