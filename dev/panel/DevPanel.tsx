import { useDevState } from './devState';
import { GatewayCard } from './GatewayCard';
import { LoginCard } from './LoginCard';
import { MessageCard } from './MessageCard';
import { SimulatorCard } from './SimulatorCard';

export function DevPanel() {
  const { data: state, isError } = useDevState();
  const isConnected = state !== undefined && !isError;
  const readyLabel = state?.historyLoaded ? state.serverUrl : 'Loading demo history';

  return (
    <>
      <header>
        <div>
          <h1>Headrace preview</h1>
          <p>The real app and server, with simulated stations.</p>
        </div>
        <span role="status" className={isConnected ? 'badge success' : 'badge warning'}>
          {isConnected ? readyLabel : 'Waiting for the dev server'}
        </span>
      </header>
      {state && (
        <div className="columns">
          <div>
            <LoginCard logins={state.logins} organization={state.organization} />
            <MessageCard messages={state.sentMessages} />
          </div>
          <div>
            <GatewayCard plants={state.plants.filter(plant => plant.stationId === null)} />
            <SimulatorCard plants={state.plants} />
          </div>
        </div>
      )}
    </>
  );
}
