import type { DevState } from '../../server/dev/control/schemas';
import { common } from '../../src/i18n/en/common';
import { CopyButton } from './CopyButton';

export function LoginCard({ logins, organization }: Pick<DevState, 'logins' | 'organization'>) {
  const codes = {
    'Dispatcher invitation': organization.dispatcherInvitationCode,
    'Technician invitation': organization.technicianInvitationCode,
    'Service code': organization.serviceCode,
  };
  return (
    <section>
      <h2>Demo logins</h2>
      <p>Sign in with one of these, or with any new address for an empty account.</p>
      {logins.map(login => (
        <div className="row" key={login.identifier}>
          {common.roles[login.role]}
          <CopyButton value={login.identifier} />
        </div>
      ))}
      <details>
        <summary>Codes of {organization.name}</summary>
        {Object.entries(codes).map(([label, code]) => (
          <div className="row" key={label}>
            {label}
            <CopyButton value={code} />
          </div>
        ))}
      </details>
    </section>
  );
}
