import type { signIn as english } from '../en/signIn';
import type { Translation } from '../translation';

export const signIn: Translation<typeof english> = {
  tagline: '随时随地，掌握您的水电站。',
  title: '登录',
  subtitle: '首次使用？验证后将自动创建账号。',
  method: '登录方式',
  sendCode: '获取验证码',
  countryCode: '国家或地区',
  countryCodeValue: '国家或地区代码：{{country}} +{{callingCode}}',
  phone: {
    tab: '手机',
    label: '手机号',
    required: '请输入手机号。',
    help: '信号较弱时，短信可能需要一分钟左右。',
  },
  email: {
    tab: '邮箱',
    label: '邮箱地址',
    required: '请输入邮箱地址。',
    help: '没有收到邮件？请查看垃圾邮件箱。',
  },
  code: {
    title: '输入验证码',
    sentTo: '6 位验证码已发送至',
    label: '验证码',
    submit: '登录',
    resend: '重新获取验证码',
    resendIn: '{{seconds}} 秒后可重新获取',
    resent: '新的验证码已发送。',
  },
  server: {
    title: '服务器',
    explanation: '仅当您的供应商自行部署了 Headrace 服务器时才需要修改。',
    required: '请输入供应商提供的 Headrace 服务器地址。',
    label: '服务器地址',
    save: '检查并保存',
    useDefault: '使用默认服务器',
    invalid: '请输入地址，例如 headrace.example.com。',
    unencrypted: '该地址不安全，请使用以 https:// 开头的地址。',
    noAnswer: '该地址没有 Headrace 服务器响应，请检查地址和网络。',
  },
};
