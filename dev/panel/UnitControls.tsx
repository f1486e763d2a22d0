import type { PlantUnitSummary, UnitSwitches } from '../../server/dev/control/schemas';
import { common } from '../../src/i18n/en/common';
import { NumberInput, Switch } from './controls';

const STATE_TONES = {
  running: 'success',
  starting: 'warning',
  stopping: 'warning',
  fault: 'critical',
  stopped: '',
};

interface UnitControlsProps {
  unit: PlantUnitSummary;
  onChange(switches: Partial<UnitSwitches>): void;
}

export function UnitControls({ unit, onChange }: UnitControlsProps) {
  const { switches } = unit;
  return (
    <div role="group" aria-label={unit.name} className="unit">
      <div className="heading">
        <h3>{unit.name}</h3>
        <span className={`badge ${STATE_TONES[unit.state]}`}>
          {common.unitStates[unit.state]} · {Math.round(unit.kw)} kW
        </span>
      </div>
      <div className="switches">
        <Switch
          label="Trip"
          checked={switches.tripped}
          onChange={tripped => onChange({ tripped })}
        />
        <Switch
          label="Local"
          checked={switches.controlMode === 'local'}
          onChange={isLocal => onChange({ controlMode: isLocal ? 'local' : 'remote' })}
        />
        <Switch
          label="Reports"
          checked={switches.reporting}
          onChange={reporting => onChange({ reporting })}
        />
        <NumberInput
          label="°C"
          value={switches.tempC}
          placeholder="Auto"
          onCommit={tempC => onChange({ tempC })}
        />
        <NumberInput
          label="Overheating, °C/day"
          value={switches.overheatingCPerDay}
          placeholder="Off"
          onCommit={overheatingCPerDay => onChange({ overheatingCPerDay })}
        />
      </div>
    </div>
  );
}
