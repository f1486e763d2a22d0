import type { Language } from './tables.js';

/** Phones autofill a code that stands next to the word "code" or "验证码". */
export function createSignInMessage(code: string, validityMinutes: number, language: Language) {
  const messages = {
    en: {
      subject: 'Your Headrace sign-in code',
      text: `Your Headrace code is ${code}. It expires in ${validityMinutes} minutes.\nDo not share it with anyone.`,
    },
    zh: {
      subject: 'Headrace 登录验证码',
      text: `【Headrace】您的验证码是 ${code}，${validityMinutes} 分钟内有效。请勿告诉他人。`,
    },
  };
  return messages[language];
}
