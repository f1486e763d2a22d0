import { useState } from 'react';
import type { Station } from '../../api/types';
import { ServiceCodeSheet } from '../../components/ServiceCodeSheet';

/** Keeps the station after closing, so that the sheet's text does not change while it slides out. */
export function useServiceCodeSheet() {
  const [state, setState] = useState<{ station: Station; visible: boolean }>();
  return {
    askForServiceCode: (station: Station) => setState({ station, visible: true }),
    serviceCodeSheet: state && (
      <ServiceCodeSheet {...state} onClose={() => setState({ ...state, visible: false })} />
    ),
  };
}
