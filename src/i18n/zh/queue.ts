import type { queue as english } from '../en/queue';
import type { Translation } from '../translation';

export const queue: Translation<typeof english> = {
  title: '待发送',
  view: '查看',
  empty: '已全部发送。',
  summary: {
    offline_other: '恢复连接后将发送 {{count}} 条更新。',
    sending_other: '正在发送 {{count}} 条更新…',
    refused_other: '{{count}} 条更新未被接受，仍保存在本机。',
    flagged_other: '有工单已取消或改派，您的 {{count}} 条更新已保留给调度员。',
  },
  cachedOffline_other: '恢复连接后将发送 {{count}} 条更新。显示的是 {{time}} 的数据。',
  states: {
    waiting: '等待中',
    sending: '发送中',
    blocked: '已暂停',
    refused: '未接受',
    flagged: '已保留',
  },
  flags: {
    cancelled: '工单此前已取消，调度员可以看到这条记录。',
    reassigned: '工单此前已不再由您负责，调度员可以看到这条记录。',
  },
  requests: { repair: '报修', diagnosis: '诊断申请' },
  updates: {
    start_trip: '已出发',
    arrive: '已到达现场',
    add_photo: '添加照片',
    remove_photo: '移除照片',
    note: '备注',
    complete: '完成工单',
  },
  photoMissing: '这张照片已不在本机上。',
  tooLarge: '内容超过了服务器允许的大小。',
  omitPhoto: '去掉该照片后发送',
  discard: '丢弃',
  discardQuestion: '要丢弃吗？丢弃后不会发送，也无法恢复。',
  discardConfirm: '确认丢弃',
  keep: '保留',
  dismissFlagged: '知道了',
  signOutWarning_other: '还有 {{count}} 条更新未发送。它们会保存在本机，您再次在本机登录后发送。',
};
