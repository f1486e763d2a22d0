import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english> = {
  title: '对话',
  today: '今天',
  yesterday: '昨天',
  serviceTeam: '服务公司',
  formerCompany: '原服务公司',
  moreStations: '{{name}}及另外 {{count}} 座电站',
  message: '消息',
  placeholder: '输入消息',
  send: '发送',
  sendAgain: '重新发送',
  tooLong: '这条消息有 {{length}} 个字，请缩短到 {{limit}} 字以内或分条发送。',
  unreadCount_other: '{{count}} 条未读消息',
  hasUnsent: '有消息未发出',
  deleteUnsent: { title: '删除这条未发出的消息？', confirm: '删除消息' },
  status: {
    sending: '正在发送…',
    sent: '已发送',
    read: '已读',
    failed: '尚未发出，已保存在本机。',
    refused: '未发出。{{reason}}',
  },
  preview: {
    empty: '电站、告警或维修方面的问题，都可以在这里咨询。',
    draft: '草稿：{{text}}',
    user: '我：{{text}}',
    organization: '已回复：{{text}}',
  },
  empty: {
    title: '需要什么帮助？',
    operator: '请说明是哪座电站、哪台机组，以及您看到的情况。调度员会在这里回复。',
    technician: '工单、备件或进站方面的问题都可以问调度员，回复会显示在这里。',
  },
  closed: {
    viewer: '该服务公司已不再服务您的电站，您仍可查看对话记录。',
    operator: '您已不再服务该业主的电站，对话仅可查看。',
    technician: '该技术员已离开团队，对话仅可查看。',
  },
  noOrganization: {
    title: '加入服务公司后即可对话',
    message: '请向调度员索取邀请码，并在“设置”中输入。',
    action: '打开设置',
  },
  inbox: {
    filter: '显示',
    all: {
      label: '全部',
      emptyTitle: '暂无对话',
      emptyMessage: '电站业主和技术员发来的消息会显示在这里。',
    },
    unread: { label: '未读', emptyTitle: '没有未读消息', emptyMessage: '团队已查看所有消息。' },
  },
  support: {
    chat: '咨询服务公司',
    service: '服务',
    requests: '我的报修',
    requestsDetail: '查看维修和诊断进度',
    unserved: '{{name}}还没有服务公司',
    unservedMessage: '输入服务码后即可咨询和报修。',
    noStations: '请先添加电站',
    noStationsMessage: '添加后即可关联服务公司，并向其咨询。',
  },
  companies: {
    title: '服务公司',
    detail: '各电站由谁提供服务',
    explanation: '点按电站并输入新服务公司的服务码，即可更换服务公司。',
    none: '未关联服务公司',
  },
};
