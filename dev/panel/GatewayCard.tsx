import type { PlantSummary } from '../../server/dev/control/schemas';
import { CopyButton } from './CopyButton';
import { useControlRequest } from './devState';

export function GatewayCard({ plants }: { plants: PlantSummary[] }) {
  const { mutate, error } = useControlRequest();
  return (
    <section>
      <div className="heading">
        <h2>Unclaimed gateways</h2>
        <button onClick={() => mutate(control => control.createPlant({ storage: true }))}>
          New gateway
        </button>
      </div>
      {plants.map(({ serial, units, levelMin, levelMax, pairingOpen }) => (
        <div className="row" key={serial}>
          <div>
            {units.map(unit => unit.ratedKw).join(' + ')} kW
            <small>
              Levels {levelMin} to {levelMax} m
            </small>
          </div>
          {pairingOpen ? (
            <CopyButton value={serial} />
          ) : (
            <button onClick={() => mutate(control => control.openPairing(serial))}>
              Open pairing
            </button>
          )}
        </div>
      ))}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
