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
};
