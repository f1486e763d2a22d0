import { useAuthenticationStore } from '../../store/authentication';
import { OperatorSupport } from './OperatorSupport';
import { TechnicianSupport } from './TechnicianSupport';

export function SupportScreen() {
  const isOperator = useAuthenticationStore(state => state.user?.role === 'operator');
  return isOperator ? <OperatorSupport /> : <TechnicianSupport />;
}
