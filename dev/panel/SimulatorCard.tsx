import { useState } from 'react';
import type { PlantSummary, PlantSwitchesInput } from '../../server/dev/control/schemas';
import { NumberInput, Switch } from './controls';
import { useControlRequest } from './devState';
import { UnitControls } from './UnitControls';

const COMMAND_RESPONSES = [
  ['ack', 'Obey'],
  ['silent', 'Stay silent'],
  ['fail', 'Fail'],
] as const;

const WEATHER_SWITCHES = [
  ['normal', 'Normal'],
  ['heavy_rain', 'Heavy rain'],
  ['outage', 'Outage'],
] as const;

export function SimulatorCard({ plants }: { plants: PlantSummary[] }) {
  const [selectedSerial, setSelectedSerial] = useState<string>();
  const { mutate, error } = useControlRequest();
  const plant = plants.find(({ serial }) => serial === selectedSerial) ?? plants[0];
  if (plant === undefined) return null;

  const setSwitches = (switches: PlantSwitchesInput) =>
    mutate(control => control.setSwitches(plant.serial, switches));

  return (
    <section>
      <div className="heading">
        <h2>Simulator</h2>
        <select
          aria-label="Station"
          value={plant.serial}
          onChange={event => setSelectedSerial(event.target.value)}
        >
          {plants.map(({ serial, stationName }) => (
            <option key={serial} value={serial}>
              {stationName ?? serial}
            </option>
          ))}
        </select>
      </div>
      {error && <p role="alert">{error.message}</p>}
      <div className="row">
        <Switch label="Link" checked={plant.linkUp} onChange={linkUp => setSwitches({ linkUp })} />
        <div role="group" aria-label="Response to commands" className="segments">
          {COMMAND_RESPONSES.map(([commandResponse, label]) => (
            <button
              key={commandResponse}
              aria-pressed={plant.commandResponse === commandResponse}
              onClick={() => setSwitches({ commandResponse })}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
      <div className="row">
        <NumberInput
          label="Inflow, m³/s"
          value={plant.inflowFixed ? plant.inflowM3s : null}
          placeholder={plant.inflowM3s.toFixed(2)}
          onCommit={inflowM3s => setSwitches({ inflowM3s })}
        />
        <NumberInput
          label="Level, m"
          value={null}
          placeholder={plant.levelM.toFixed(2)}
          onCommit={levelM => setSwitches({ levelM: levelM ?? undefined })}
        />
        {plant.socPct !== null && (
          <NumberInput
            label="Charge, %"
            value={null}
            placeholder={plant.socPct.toFixed(0)}
            onCommit={socPct => setSwitches({ socPct: socPct ?? undefined })}
          />
        )}
      </div>
      {plant.stationId !== null && (
        <div className="row">
          Weather
          <div role="group" aria-label="Weather" className="segments">
            {WEATHER_SWITCHES.map(([weather, label]) => (
              <button
                key={weather}
                aria-pressed={plant.weather === weather}
                onClick={() => mutate(control => control.setWeather(plant.serial, weather))}
              >
                {label}
              </button>
            ))}
          </div>
        </div>
      )}
      {plant.units.map(unit => (
        <UnitControls
          key={unit.key}
          unit={unit}
          onChange={switches => setSwitches({ units: { [unit.key]: switches } })}
        />
      ))}
    </section>
  );
}
