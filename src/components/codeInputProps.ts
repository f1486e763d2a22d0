/** For a `TextField` that takes an invitation code or a service code. */
export const CODE_INPUT_PROPS = {
  placeholder: 'XXXXX-XXXXX-XXXXX-XXXXX',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;
