import Joi from 'joi';
import type { Role, Schemas } from '../../api/types';
import { createNameField } from '../../format/nameField';
import { createRequiredTextField } from '../../format/requiredText';

const MAX_DISPLAY_NAME_LENGTH = 40;
const MAX_ORGANIZATION_NAME_LENGTH = 60;

export const MEMBERSHIPS = ['join', 'create'] as const;

export interface RegistrationValues {
  role: Role;
  displayName: string;
  /** A dispatcher's choice. */
  membership: (typeof MEMBERSHIPS)[number];
  invitationCode: string;
  organizationName: string;
}

/** The one organization field that the form shows for these choices. */
export function getOrganizationField(role: Role, membership: RegistrationValues['membership']) {
  if (role === 'operator') return null;
  return role === 'dispatcher' && membership === 'create' ? 'organizationName' : 'invitationCode';
}

export const displayNameField = createNameField(MAX_DISPLAY_NAME_LENGTH);

export function createRegistrationSchema() {
  return Joi.object<RegistrationValues>({ displayName: displayNameField })
    .unknown()
    .when(Joi.object({ role: 'dispatcher', membership: 'join' }).unknown(), {
      then: Joi.object({ invitationCode: createRequiredTextField() }),
    })
    .when(Joi.object({ role: 'dispatcher', membership: 'create' }).unknown(), {
      then: Joi.object({ organizationName: createNameField(MAX_ORGANIZATION_NAME_LENGTH) }),
    });
}

/** Omits what was typed into a field that a later choice hid. */
export function toRegistration(values: RegistrationValues): Schemas['Registration'] {
  const { role, displayName, membership } = values;
  const field = getOrganizationField(role, membership);
  const text = field && values[field].trim();
  return field && text ? { role, displayName, [field]: text } : { role, displayName };
}
