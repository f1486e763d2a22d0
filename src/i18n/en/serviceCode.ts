export const serviceCode = {
  title: 'Connect a service company',
  explanation:
    'Ask your service company for its service code. Its dispatchers can then see this station and receive its repair requests. They can never control it.',
  replaces: '{{organization}} will no longer see this station.',
  label: 'Service code',
  save: 'Connect',
  saved: '{{organization}} now serves {{name}}',
};
