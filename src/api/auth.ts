import { useMutation } from '@tanstack/react-query';
import axios from 'axios';
import { SECOND_MS } from '../format/times';
import { getLanguage } from '../i18n/i18n';
import { setUser, startSession } from '../store/authentication';
import { api } from './client';
import { getProblem } from './errors';
import { refreshUser } from './session';
import type { Schemas } from './types';

const HEALTH_TIMEOUT_MS = 8 * SECOND_MS;

export interface SentCode {
  /** As the server normalized it. */
  identifier: string;
  /** Unix milliseconds on this phone's clock. */
  resendAt: number;
}

const createSentCode = (identifier: string, resendAfterS: number): SentCode => ({
  identifier,
  resendAt: Date.now() + resendAfterS * SECOND_MS,
});

async function requestCode(input: Omit<Schemas['CodeRequest'], 'language'>): Promise<SentCode> {
  try {
    const result = await api.post('/auth/request', { body: { ...input, language: getLanguage() } });
    return createSentCode(result.identifier, result.resendAfterS);
  } catch (error) {
    const problem = getProblem(error);
    if (problem?.code !== 'code_resend_too_soon') throw error;
    // A code was sent within the last minute, and the user can still enter it.
    return createSentCode(String(problem.identifier), Number(problem.retryAfterS));
  }
}

async function verifyCode(body: Schemas['CodeVerification']): Promise<void> {
  await startSession(await api.post('/auth/verify', { body }));
}

async function registerUser(body: Schemas['Registration']): Promise<void> {
  try {
    setUser(await api.post('/me/registration', { body }));
  } catch (error) {
    // An earlier attempt succeeded and its response was lost.
    if (getProblem(error)?.code !== 'already_registered') throw error;
    await refreshUser();
  }
}

/** Bypasses `api`, which sends to the saved address. */
export function isServerHealthy(serverUrl: string): Promise<boolean> {
  return axios.get(`${serverUrl}/health`, { timeout: HEALTH_TIMEOUT_MS }).then(
    response => response.data?.status === 'ok',
    () => false,
  );
}

export const useRequestCode = () => useMutation({ mutationFn: requestCode });
export const useVerifyCode = () => useMutation({ mutationFn: verifyCode });
export const useRegister = () => useMutation({ mutationFn: registerUser });
