import type { registration as english } from '../en/registration';
import type { Translation } from '../translation';

export const registration: Translation<typeof english> = {
  title: '欢迎',
  question: '请选择您的身份',
  permanent: '每个账号只能选择一次。',
  roles: {
    operator: '查看电站运行情况，远程操作机组。',
    technician: '接收工单，记录现场作业。',
    dispatcher: '远程诊断故障，安排技术员。',
  },
  displayName: '您的姓名',
  organization: '服务公司',
  join: '加入公司',
  create: '创建公司',
  invitationCode: '邀请码',
  technicianHint: '请向调度员索取，也可以稍后填写。',
  dispatcherHint: '请向该公司的调度员或管理员索取。',
  organizationName: '公司名称',
  organizationNameHint: '您的团队和电站业主会看到此名称。',
};
