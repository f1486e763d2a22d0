import type { problems as english } from '../en/problems';
import type { Translation } from '../translation';

export const problems: Translation<typeof english> = {
  unreachable: '无法连接服务器，请检查网络后重试。',
  unexpected: '出现问题，请重试。',

  invalid_request: '服务器无法识别此请求，请更新应用后重试。',
  unauthorized: '登录已失效，请重新登录。',
  forbidden: '您的账号无权执行此操作。',
  not_found: '该内容已不存在，或您已无权查看。',
  body_too_large: '内容过大，无法发送。',
  unsupported_media_type: '不支持此类文件。',
  validation_failed: '部分信息有误，请检查后重试。',
  rate_limited: '尝试次数过多，请稍后再试。',
  internal_error: '服务器出现问题，请稍后重试。',

  invalid_email: '邮箱地址格式不正确。',
  invalid_phone: '手机号无效，请检查号码和国家或地区代码。',
  email_sign_in_unavailable: '此服务器不支持邮箱登录，请使用手机号登录。',
  phone_sign_in_unavailable: '此服务器不支持短信登录，请使用邮箱登录。',
  code_incorrect: '验证码不正确，还可尝试 {{remainingAttempts}} 次。',
  code_expired: '验证码已失效，请重新获取。',
  code_attempts_exhausted: '错误次数过多，请重新获取验证码。',
  code_resend_too_soon: '请在 {{retryAfterS}} 秒后重新获取验证码。',
  sign_in_locked: '验证码错误次数过多，登录已暂停，最长 24 小时后恢复。',
  sms_limit_reached: '服务器今日的验证码短信已达上限，请稍后再试。',
  code_delivery_failed: '验证码发送失败，请稍后重试。',
  already_registered: '此账号已选择过身份。',
  already_in_organization: '您已加入一家服务公司。',
  cannot_remove_self: '只有其他调度员才能将您移出团队。',
  invalid_invitation_code: '此邀请码对您的身份无效，请索取最新的邀请码。',
  invalid_service_code: '服务码无效，请向服务公司索取最新的服务码。',
};
