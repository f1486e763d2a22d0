import type { team as english } from '../en/team';
import type { Translation } from '../translation';

export const team: Translation<typeof english> = {
  title: '团队',
  settingsHint: '成员、邀请码和服务码',
  sections: { staff: '成员', codes: '邀请码与服务码' },
  invite: '邀请成员',
  empty: '暂无成员',
  you: '本人',
  copy: '复制',
  copied: '已复制',
  share: '分享',
  codes: {
    technician: {
      title: '技术员邀请码',
      hint: '技术员凭此码加入，只能查看自己的工单。',
      share: '邀请您以技术员身份在 Headrace 加入{{name}}，邀请码：{{code}}',
      rotation: '旧码立即失效，已加入的技术员不受影响。',
    },
    dispatcher: {
      title: '调度员邀请码',
      hint: '持有者可查看您服务的全部电站，请谨慎分享。',
      share: '邀请您以调度员身份在 Headrace 加入{{name}}，邀请码：{{code}}',
      rotation: '旧码立即失效，已加入的调度员不受影响。',
    },
    service: {
      title: '服务码',
      hint: '电站业主输入此码，即可选择您作为服务公司。',
      share: '在 Headrace 输入此服务码，即可由{{name}}为您的电站提供服务：{{code}}',
      rotation: '旧码立即失效，已服务的电站不受影响。',
    },
  },
  rotation: { action: '更换', title: '更换此码？', confirm: '确认更换', done: '新码已生成' },
  removal: {
    button: '移除',
    action: '移除{{name}}',
    title: '移除{{name}}？',
    technician:
      '该成员将立即无法查看电站和工单，其未完成的工单会留在调度台等待改派。技术员邀请码将同时更换，无法凭旧码重新加入。',
    dispatcher:
      '该成员将立即无法查看调度台、电站和对话。调度员邀请码将同时更换，无法凭旧码重新加入。',
    confirm: '移出团队',
    done: '已移除{{name}}',
  },
};
