import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> &
  Omit<SwitchProps, 'label'>;

export function SwitchRow({ value, onValueChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          label={row.title}
          value={value}
          onValueChange={onValueChange}
          disabled={row.disabled}
        />
      }
    />
  );
}
